const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// On two cores Metro would use one.
config.maxWorkers = Math.max(2, config.maxWorkers);
// SQLite on the web.
config.resolver.assetExts.push('wasm');
// A module runs when it is first used, which keeps unopened screens off the start-up path.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
