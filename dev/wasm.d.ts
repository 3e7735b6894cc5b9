declare module '*.wasm' {
  const asset: number;
  export default asset;
}

/** Set by `LoadSkiaWeb`. */
declare const CanvasKit: import('canvaskit-wasm').CanvasKit;
