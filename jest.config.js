/** Jest only renders the app as iOS and Android would; every other test runs on node:test. */
const UNTRANSFORMED_PACKAGES_PATTERN =
  '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list|uuid))';

/**
 * Babel is several times slower than esbuild, so it gets only what needs it: React Native's Flow
 * source, and the files whose `jest.mock` calls must be hoisted.
 */
const BABEL_PATHS = '/node_modules/(react-native/|@react-native|jest-expo/)|/tests/native/';
const ESBUILD_FILES_PATTERN = `^(?!.*(${BABEL_PATHS})).*\\.[jt]sx?$`;

module.exports = {
  testTimeout: 600_000,
  // Both platforms sign in as the same users, and a new code replaces the previous one.
  maxWorkers: 1,
  globalSetup: '<rootDir>/tests/native/support/startDemoServer.ts',
  globalTeardown: '<rootDir>/tests/native/support/stopDemoServer.ts',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/native/**/*.test.tsx'],
    setupFiles: ['<rootDir>/tests/native/support/mockNativeModules.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
    transform: {
      [ESBUILD_FILES_PATTERN]: [
        '<rootDir>/tests/native/support/esbuildTransformer.js',
        { platform },
      ],
    },
    transformIgnorePatterns: [UNTRANSFORMED_PACKAGES_PATTERN],
  })),
};
