const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the API address, so a cached transform is valid for one address only.
  cacheVersion: process.env.TSELA_API_URL ?? 'development',
  resolver: {blockList: [/[\\/]\.venv[\\/]/]},
});
