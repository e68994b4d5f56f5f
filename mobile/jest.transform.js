const { hash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const babelJest = require('babel-jest');
const { version } = require('babel-preset-expo/package.json');
const { transformSync } = require('esbuild');

const RECIPE = hash('md5', version + readFileSync(module.filename));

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

// Our own code goes through Expo's Babel preset. For the libraries that takes minutes, and Jest would do it
// again for each project, though the output depends on the platform only where a file names EXPO_OS.
exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({ caller: { name: 'metro', bundler: 'metro', platform } });
  const libraryKey = (source, file) => {
    const name = /node_modules.*/.exec(file)?.[0];
    return name && hash('md5', [RECIPE, name, source.includes('EXPO_OS') && platform, source].join());
  };

  return {
    getCacheKey: (source, file, options) =>
      libraryKey(source, file) ?? babel.getCacheKey(source, file, options),
    process(source, file, options) {
      const key = libraryKey(source, file);
      if (!key) return babel.process(source, file, options);
      const folder = join(options.config.cacheDirectory, 'compiled-libraries');
      const kept = join(folder, key);
      if (!existsSync(kept)) {
        const { code } = compileQuickly(source, file, platform) ?? babel.process(source, file, options);
        mkdirSync(folder, { recursive: true });
        writeFileSync(`${kept}.${process.pid}`, code.replace(/^\/\/# sourceMappingURL=.*/gm, ''));
        renameSync(`${kept}.${process.pid}`, kept);
      }
      return { code: readFileSync(kept, 'utf8') };
    },
  };
};
