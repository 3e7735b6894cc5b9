import type { CanvasKit, Surface } from 'canvaskit-wasm';

/** Skia's view takes a new GPU context at each layout and frees none, and shows sRGB as Display P3. */
function screenSurfaces(kit: CanvasKit): CanvasKit['MakeWebGLCanvasSurface'] {
  const surfaces = new WeakMap<HTMLCanvasElement, Surface>();
  return (canvas) => {
    if (!(canvas instanceof HTMLCanvasElement)) return null;
    surfaces.get(canvas)?.delete();

    const handle = kit.GetWebGLContext(canvas);
    const context = kit.MakeWebGLContext(handle);
    const { width, height } = canvas;
    const surface =
      context && kit.MakeOnScreenGLSurface(context, width, height, kit.ColorSpace.SRGB);
    if (!surface) return null;
    Object.defineProperty(canvas.getContext('webgl2'), 'drawingBufferColorSpace', {
      writable: true,
    });

    const deleteSurface = surface.delete.bind(surface);
    surface.delete = () => {
      surfaces.delete(canvas);
      context.releaseResourcesAndAbandonContext();
      deleteSurface();
      context.delete();
      kit.deleteContext(handle);
    };
    surfaces.set(canvas, surface);
    return surface;
  };
}

/** Unlike CanvasKit's, a phone's are premultiplied and share their pixels with a snapshot. */
function rasterSurfaces(kit: CanvasKit): CanvasKit['MakeSurface'] {
  const format = {
    colorType: kit.ColorType.RGBA_8888,
    alphaType: kit.AlphaType.Premul,
    colorSpace: kit.ColorSpace.SRGB,
  };
  const parent = kit.MakeSurface(1, 1);
  return (width, height) => parent?.makeSurface({ ...format, width, height }) ?? null;
}

/** Gives Skia in a browser the surfaces that it has on a phone. */
export function matchPhoneSurfaces(kit: CanvasKit): void {
  kit.MakeWebGLCanvasSurface = screenSurfaces(kit);
  kit.MakeSurface = rasterSurfaces(kit);
}
