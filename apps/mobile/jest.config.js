/** Packages with Flow, worklets or native component specs, which need the app's Babel preset. */
const BABEL_PACKAGES = ['@?react-native', '@?expo', '@gorhom'];

/** Compiled packages that only need converting to CommonJS. SWC does that far faster than Babel. */
const ES_MODULE_PACKAGES = [
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'country-to-currency',
  'immer',
  'p-limit',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'typebox',
  'yocto-queue',
];

const SWC_OPTIONS = {
  jsc: {
    parser: { syntax: 'ecmascript', jsx: true },
    transform: { react: { runtime: 'automatic' } },
  },
};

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
  transform: {
    [`/node_modules/(${ES_MODULE_PACKAGES.join('|')})/.+\\.m?js$`]: ['@swc/jest', SWC_OPTIONS],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${[...BABEL_PACKAGES, ...ES_MODULE_PACKAGES].join('|')})`,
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
