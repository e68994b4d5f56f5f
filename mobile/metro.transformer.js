const { hash } = require('node:crypto');
const { getDefaultConfig } = require('expo/metro-config');

const expo = require(getDefaultConfig(module.path).transformerPath);

const NAMES_ITS_PLATFORM = /Platform|EXPO_OS|use dom/;
const transformed = new Map();

/** When both phones are exported at once, a script that cannot tell them apart is compiled for only the first. */
function transform(config, projectRoot, file, source, options) {
  const compile = () => expo.transform(config, projectRoot, file, source, options);
  const { platform, ...common } = options;
  const isShared =
    !options.dev &&
    ['ios', 'android'].includes(platform) &&
    /\.[cm]?[jt]sx?$/.test(file) &&
    !NAMES_ITS_PLATFORM.test(source);
  if (!isShared) return compile();

  const key = JSON.stringify([file, hash('md5', source), common]);
  const result = transformed.get(key) ?? compile();
  if (!transformed.delete(key)) transformed.set(key, result);
  return result;
}

module.exports = { ...expo, transform };
