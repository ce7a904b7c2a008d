const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const EXCLUDED_DIRECTORIES = ['server', 'android', 'ios', 'vendor', 'screenshots', 'test-results'];

function createDirectoryPattern(directoryName) {
  const escapedPath = path.join(__dirname, directoryName).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: EXCLUDED_DIRECTORIES.map(createDirectoryPattern),
    // Without 'module', the CommonJS build of @hookform/resolvers adds a second copy of react-hook-form.
    resolverMainFields: ['react-native', 'browser', 'module', 'main'],
  },
});
