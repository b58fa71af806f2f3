module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/nativeModules.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify|immer|react-redux))',
  ],
  testTimeout: 120_000,
  clearMocks: true,
  fakeTimers: { enableGlobally: true },
};
