const { hash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const babelJest = require('babel-jest');
const { version } = require('babel-preset-expo/package.json');
const { transformSync } = require('esbuild');

const RECIPE = hash(
  'md5',
  version + readFileSync(module.filename) + readFileSync(require.resolve('./babel.config')),
);

/** Null for what needs Babel: Flow, `jest.mock`, the carousel's worklets, and the picker, which reads a `let` early. */
function compileQuickly(source, file, platform) {
  if (/@flow|jest\.mock/.test(source) || /react-native-(picker|reanimated-carousel)/.test(file)) return null;
  try {
    return transformSync(source, {
      loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
  } catch {
    return null;
  }
}

// Our own code goes through Expo's Babel preset, which for the libraries would take minutes. Jest would also compile
// each file again for each project, though the output depends on the platform only where a file names EXPO_OS.
exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({ caller: { name: 'metro', bundler: 'metro', platform } });
  const getCacheKey = (source, file, { instrument }) =>
    hash('md5', [RECIPE, file, instrument, source.includes('EXPO_OS') && platform, source].join());

  function compile(source, file, options) {
    if (!file.includes('node_modules')) return babel.process(source, file, options).code;
    const { code } = compileQuickly(source, file, platform) ?? babel.process(source, file, options);
    return code.replace(/^\/\/# sourceMappingURL=.*/gm, '');
  }

  return {
    getCacheKey,
    process(source, file, options) {
      const folder = join(options.config.cacheDirectory, 'compiled');
      const kept = join(folder, getCacheKey(source, file, options));
      if (!existsSync(kept)) {
        mkdirSync(folder, { recursive: true });
        writeFileSync(`${kept}.${process.pid}`, compile(source, file, options));
        renameSync(`${kept}.${process.pid}`, kept);
      }
      return { code: readFileSync(kept, 'utf8') };
    },
  };
};
