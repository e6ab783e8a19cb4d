const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro would otherwise crawl and watch the server's build directory.
const serverDirectory = path.join(__dirname, 'server', path.sep);
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${serverDirectory.replace(/[^\w/]/g, '\\$&')}`),
];

// The address is inlined into the bundle, but is not part of Metro's cache key.
if (process.env.EXPO_PUBLIC_API_URL) {
  config.cacheVersion = process.env.EXPO_PUBLIC_API_URL;
}

module.exports = config;
