import type { MaskLedger } from '@/storage/mask.ledger';
import { createTaskQueue } from '@/storage/task.queue';
import type { QuoteContent } from '@/types/quote';
import type { ImageLayer, Layer } from '@/types/template';

import { loadLayer, type CardSources } from './layer.loader';
import { recordLayer, type RecordedLayer } from './layer.recorder';
import { flattenPhoto } from './mask.painter';
import { loadPhoto, type Photo } from './photo.loader';

/** A layer ready for the live canvas. A photo that is missing has neither part. */
export interface SceneItem {
  layer: Layer;
  recorded?: RecordedLayer;
  /** Not recorded, so that it can be cropped and erased while a finger moves. */
  photo?: Photo;
}

export interface SkiaResource {
  dispose(): void;
}

/** `retired` is no longer used by the builder, and is the receiver's to dispose. */
type Deliver = (items: SceneItem[], retired: SkiaResource[]) => void;

const resourcesOf = (items: readonly SceneItem[]): SkiaResource[] =>
  items
    .flatMap(({ recorded, photo }) => [recorded?.picture, photo?.original, photo?.flattened])
    .filter((resource) => resource !== undefined);

const lookOf = (layer: Layer) =>
  JSON.stringify({ ...layer, x: 0, y: 0, z: 0, rotation: 0, locked: false });

/** Keeps the layers being edited ready to draw, redoing only what an edit has changed. */
export class SceneBuilder {
  private readonly enqueue = createTaskQueue();
  private items: SceneItem[] = [];
  private wanted: readonly Layer[] = [];

  constructor(
    private readonly quote: QuoteContent,
    private readonly sources: CardSources,
    private readonly masks: MaskLedger,
    private readonly deliver: Deliver,
  ) {}

  /** Null when a later call has overtaken this one. Building no layers retires everything. */
  build(layers: readonly Layer[]): Promise<SceneItem[] | null> {
    this.wanted = layers;
    return this.enqueue(async () => {
      if (layers !== this.wanted) return null;
      const items: SceneItem[] = [];
      for (const layer of layers) {
        const known = this.items.find((item) => item.layer.id === layer.id);
        // One layer that cannot be drawn is reported as missing, and the rest can still be edited.
        items.push(await this.prepare(layer, known).catch(() => ({ layer })));
      }
      const kept = new Set(resourcesOf(items));
      const retired = resourcesOf(this.items).filter((resource) => !kept.has(resource));
      this.items = items;
      this.deliver(items, retired);
      return items;
    });
  }

  private async prepare(layer: Layer, known?: SceneItem): Promise<SceneItem> {
    if (known?.layer === layer) return known;
    if (layer.kind === 'image') return { layer, photo: await this.preparePhoto(layer, known) };
    if (known?.recorded && lookOf(known.layer) === lookOf(layer)) return { ...known, layer };
    const loaded = await loadLayer(layer, this.quote, this.sources, 'preview');
    return { layer, recorded: recordLayer(loaded) };
  }

  /** A new stroke is applied to the pixels in hand, so it costs the same however many came before. */
  private async preparePhoto(layer: ImageLayer, known?: SceneItem): Promise<Photo | undefined> {
    const before = known?.photo && known.layer.kind === 'image' ? known.layer : undefined;
    const inHand = before?.assetPath === layer.assetPath ? before.eraseMaskPath : undefined;
    const { base, strokes: added } = this.masks.trace(layer.eraseMaskPath, inHand);
    const load = (eraseMaskPath: string | null) =>
      loadPhoto({ ...layer, eraseMaskPath }, this.sources.documents, 'preview');
    const photo = base === inHand ? known?.photo : await load(base);
    if (!photo) return undefined;
    const strokes = [...photo.strokes, ...added];
    if (strokes.length === 0) return photo;

    // From now on only the restore brush needs the original, and a fresh one is in no cache.
    const spare = photo.flattened ? photo : ((await load(null).catch(() => null)) ?? photo);
    const flattened = flattenPhoto({ ...photo, strokes });
    if (photo !== spare && photo !== known?.photo) photo.original.dispose();
    return { original: spare.original, flattened, strokes: [] };
  }
}
