/** Packages that ship untranspiled or as ES modules only. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@sentry',
  '@shopify',
  '@fortawesome/react-native',
  '@reduxjs',
  'country-to-currency',
  'immer',
  'react-redux',
  'react-error-boundary',
  'typebox',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // Metro resolves these to their sources too; the worklets plugin misreads their CommonJS builds.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@sentry/.*/cjs/',
  ],
  setupFiles: [
    '<rootDir>/test/support/setUpHermesGlobals.ts',
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeModules.ts'],
  fakeTimers: { enableGlobally: true },
  clearMocks: true,
  // React Native loads modules lazily, so a test can include their compilation on a cold cache.
  testTimeout: 300_000,
};
