const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

require('dotenv').config({path: path.join(__dirname, '.env'), quiet: true});

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The address is compiled into the bundle, so a cached module would keep an earlier one.
  cacheVersion: `server:${process.env.LEADLINE_SERVER_URL}`,
});
