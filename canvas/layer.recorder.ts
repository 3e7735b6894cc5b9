import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

import type { Frame, TextLayer } from '@/types/template';

import type { LoadedLayer } from './layer.loader';
import { paintPhoto } from './photo.painter';
import { paintShape } from './shape.painter';
import { fitText } from './text.fitter';
import { paintText } from './text.painter';

/** What a layer could not show whole: a text that was cut, or a photo that is missing. */
export type Omission = TextLayer['binding'] | 'photo';

/** The owner disposes the picture. */
export interface RecordedLayer {
  id: string;
  /** In the layer's own coordinates, from (0, 0) to the frame's (w, h). */
  picture: SkPicture;
  frame: Frame;
  omission: Omission | null;
}

function paintLayer(canvas: SkCanvas, loaded: LoadedLayer): Omission | null {
  switch (loaded.kind) {
    case 'shape':
      paintShape(canvas, loaded.layer);
      return null;
    case 'text': {
      const fitted = fitText(loaded);
      paintText(canvas, fitted);
      fitted.block.dispose();
      return fitted.isCut ? loaded.layer.binding : null;
    }
    case 'image':
      if (!loaded.photo) return 'photo';
      paintPhoto(canvas, loaded.layer, loaded.photo);
      return null;
  }
}

/** The second stage of drawing. Moving or turning a layer needs no new recording. */
export function recordLayer(loaded: LoadedLayer): RecordedLayer {
  const { id, x, y, w, h, rotation } = loaded.layer;
  const recorder = Skia.PictureRecorder();
  try {
    const omission = paintLayer(recorder.beginRecording(Skia.XYWHRect(0, 0, w, h)), loaded);
    const picture = recorder.finishRecordingAsPicture();
    return { id, picture, frame: { x, y, w, h, rotation }, omission };
  } finally {
    recorder.dispose();
  }
}
