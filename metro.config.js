const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Tests create and delete directories in these, which can crash Metro's file watcher.
const IGNORED_DIRECTORIES = ['build', 'screenshots', 'server', 'test-results'];
const PYTHON_CACHES =
  /[/\\](__pycache__|\.(mypy|pytest|ruff)_cache|\.hypothesis)([/\\]|$)/;

function buildDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: [
      PYTHON_CACHES,
      ...IGNORED_DIRECTORIES.map(buildDirectoryPattern),
    ],
  },
});
