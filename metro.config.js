const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// A module is evaluated when it is first used, so that a launch loads only what the Dashboard needs.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: true,
    // Importing expo sets up its runtime, which has to precede any other code.
    nonInlinedRequires: ['expo', 'react', 'react/jsx-runtime', 'react/jsx-dev-runtime', 'react-native'],
  },
});

module.exports = config;
