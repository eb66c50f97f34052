const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  '@?expo',
  'immer',
  'react-redux',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(checks|integration)/'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  projects: [createPlatformProject('ios'), createPlatformProject('android')],
  // With a cold cache, the first screen test also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
