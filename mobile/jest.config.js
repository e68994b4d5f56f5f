const NEEDS_BABEL = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@sentry',
  '@shopify',
];

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts', '<rootDir>/src/testing/tray.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^react-native-keyboard-controller$': 'react-native-keyboard-controller/jest',
    },
    transformIgnorePatterns: [`/node_modules/(?!${NEEDS_BABEL.join('|')})`],
  };
}

module.exports = { projects: [project('ios'), project('android')], maxWorkers: 2, testTimeout: 60_000 };
