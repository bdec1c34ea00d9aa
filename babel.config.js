module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // htmlparser2, which @native-html/render imports, uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    ['transform-inline-environment-variables', {include: ['TSELA_API_URL']}],
  ],
};
