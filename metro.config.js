const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const { buildVariables } = require('./build.config')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Cached modules contain the inlined values, so a changed value must miss the cache.
  cacheVersion: buildVariables.map((name) => process.env[name]).join('|'),
})
