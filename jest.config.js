const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  testTimeout: 120_000,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setup/nativeModules.js',
    '<rootDir>/test/setup/skia.js',
  ],
  transform: { '\\.ttf$': '<rootDir>/test/setup/fontPath.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-worklets/plugin/',
  ],
};
