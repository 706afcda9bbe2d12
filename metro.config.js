const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro would otherwise crawl and watch the server's virtual environment.
const IGNORED_DIRECTORIES = ['build', 'server', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
