const HTTPS_BASE_URL = /^https:\/\/[^\s/?#][^\s?#]*$/;

function assertReleaseApiUrl({TSELA_API_URL: apiUrl}) {
  if (!HTTPS_BASE_URL.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `TSELA_API_URL (${apiUrl || 'unset'}) must be an HTTPS address for a release bundle, ` +
        'such as https://api.example.com. See docs/release.md.',
    );
  }
}

module.exports = api => {
  // Metro sets this environment for every release bundle, those of Gradle and Xcode included.
  if (api.env('production')) {
    assertReleaseApiUrl(process.env);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // htmlparser2, which @native-html/render imports, uses `export * as`.
      '@babel/plugin-transform-export-namespace-from',
      ['transform-inline-environment-variables', {include: ['TSELA_API_URL']}],
    ],
    // Bundles only the Paper components that the app imports.
    env: {production: {plugins: ['react-native-paper/babel']}},
  };
};
