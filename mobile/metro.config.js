const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These settings are compiled into the code, and Metro would not notice that they changed.
config.cacheVersion = [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SENTRY_DSN].join();

// The web build serves the barcode reader's WebAssembly itself.
config.resolver.assetExts.push('wasm');

// A phone's release refuses plain HTTP, so without this address it would be Offline for ever.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, bundle, ...rest) => {
  const isPhoneRelease = !bundle.dev && ['ios', 'android'].includes(bundle.platform);
  if (isPhoneRelease && !/^https:\/\/[^/\s]+/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error('A release needs its server: set EXPO_PUBLIC_API_URL, like https://market.example.edu.');
  }
  return getTransformOptions(entries, bundle, ...rest);
};

module.exports = config;
