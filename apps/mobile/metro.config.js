const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);
// Metro's cache does not notice when a variable that is built into the bundle changes.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
);

module.exports = withUniwindConfig(config, {
  cssEntryFile: './global.css',
  dtsFile: './.expo/uniwind-types.d.ts',
});
