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

const JOURNEYS = '<rootDir>/src/testing/journeys';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.[jt]sx?$': ['<rootDir>/jest.transform.js', { platform }] },
  transformIgnorePatterns: [`/node_modules/(?!${NEEDS_BABEL.join('|')})`],
});

const journeys = (platform) => ({
  ...project(platform),
  displayName: `${platform} journeys`,
  testMatch: [`${JOURNEYS}/*.test.ts`],
  setupFilesAfterEnv: [...project(platform).setupFilesAfterEnv, `${JOURNEYS}/device.ts`],
  // Jest would pick the package's stub for browsers.
  moduleNameMapper: { ...project(platform).moduleNameMapper, '^ws$': require.resolve('ws') },
  globalSetup: `${JOURNEYS}/start-server.ts`,
  globalTeardown: `${JOURNEYS}/stop-server.ts`,
});

module.exports = {
  projects: [
    // A file runs once, unless its name says that the two phones differ.
    { ...project('ios'), testPathIgnorePatterns: [JOURNEYS] },
    { ...project('android'), testMatch: ['**/*.both.test.ts?(x)'] },
    journeys('ios'),
    journeys('android'),
  ],
  // Each worker loads all of React Native for itself.
  maxWorkers: require('node:os').availableParallelism() >= 4 ? 2 : 1,
  testTimeout: 120_000,
};
