const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

// Expo's dev server calls this for concurrent requests, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

const config = getDefaultConfig(__dirname);
// The app and its dependencies are in the parent directory.
config.watchFolders = [path.dirname(__dirname)];
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
