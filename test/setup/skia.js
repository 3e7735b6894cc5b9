// A test that draws fills `Skia` in with `beforeAll(loadSkia)`; no other pays for loading it.
jest.mock('@shopify/react-native-skia', () => ({
  ...require('@shopify/react-native-skia/lib/commonjs/skia/types'),
  Skia: {},
}));
