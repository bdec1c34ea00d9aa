const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';

// Paper imports the icon package's root entry, which bundles a second copy of the 1.3 MB font
// that the native build already embeds. The static entry is the same component without that copy.
function resolveRequest(context, moduleName, platform) {
  const entryName = moduleName === ICON_PACKAGE ? `${ICON_PACKAGE}/static` : moduleName;
  return context.resolveRequest(context, entryName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the API address, so a cached transform is valid for one address only.
  cacheVersion: process.env.TSELA_API_URL ?? 'development',
  resolver: {blockList: [/[\\/]\.venv[\\/]/], resolveRequest},
});
