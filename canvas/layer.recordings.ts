import type { LoadedLayer } from './layer.loader';
import { recordLayer, type RecordedLayer } from './layer.recorder';

/** Enough for the tiles on a screen, so that a card's preview and export fit no text again. */
const KEPT_RECORDINGS = 120;

/** The least recently used first. */
const recordings = new Map<string, RecordedLayer>();

/** Lends a layer's recording for the length of a call. One of a photo holds pixels, so is not kept. */
export function withRecording(loaded: LoadedLayer, draw: (recorded: RecordedLayer) => void): void {
  const key = JSON.stringify([loaded.layer, loaded.kind === 'text' && loaded.text]);
  const recorded = recordings.get(key) ?? recordLayer(loaded);
  draw(recorded);
  if (loaded.kind === 'image') return recorded.picture.dispose();

  recordings.delete(key);
  recordings.set(key, recorded);
  for (const [oldest, { picture }] of recordings) {
    if (recordings.size <= KEPT_RECORDINGS) return;
    recordings.delete(oldest);
    picture.dispose();
  }
}
