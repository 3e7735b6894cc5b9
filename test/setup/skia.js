// Real Skia, from CanvasKit. A test that draws calls `beforeAll(loadSkia)`; no other pays for it.
jest.mock('@shopify/react-native-skia', () => ({
  ...require('@shopify/react-native-skia/lib/commonjs/skia/types'),
  get Skia() {
    return global.SkiaApi;
  },
}));
