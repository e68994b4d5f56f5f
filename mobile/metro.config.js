const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These settings are compiled into the code, and Metro would not notice that they changed.
config.cacheVersion = [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SENTRY_DSN].join();

// The web build serves the barcode reader's WebAssembly itself.
config.resolver.assetExts.push('wasm');

module.exports = config;
