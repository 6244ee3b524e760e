const esModulePackages = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'nanoid',
];

const sharedOptions = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@domain/(.*)$': '<rootDir>/server/src/domain/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${esModulePackages.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.ts'],
  };
}

module.exports = {
  // With a cold cache, a file's first screen test also pays for transforming the whole app.
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  projects: [
    { ...sharedOptions, displayName: 'node', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
