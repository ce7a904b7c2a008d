const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
  'uqr',
];

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
      testPathIgnorePatterns: ['\\.sync\\.test\\.ts$'],
    },
    // These tests run the data layer in Node against a real server.
    { ...commonOptions, displayName: 'sync', testEnvironment: 'node', testMatch: ['**/*.sync.test.ts'] },
  ],
};
