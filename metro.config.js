const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines PLANA_SERVER_URL, so a cached module is valid only for the same value.
  cacheVersion: `server:${process.env.PLANA_SERVER_URL}`,
  resolver: {blockList: [/[/\\](\.venv|\.mypy_cache|test-results)[/\\]/]},
});
