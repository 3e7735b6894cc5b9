import type { MaskLedger } from '@/storage/mask.ledger';
import { createTaskQueue } from '@/storage/task.queue';
import type { QuoteContent } from '@/types/quote';
import type { ImageLayer, Layer } from '@/types/template';

import { loadLayer, type CardSources } from './layer.loader';
import { recordLayer, type RecordedLayer } from './layer.recorder';
import { flattenPhoto } from './mask.painter';
import { loadImage, loadStrokes, type Photo } from './photo.loader';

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

const resourcesOf = (items: readonly SceneItem[]): Set<SkiaResource> =>
  new Set(
    items
      .flatMap(({ recorded, photo }) => [recorded?.picture, photo?.image, photo?.original])
      .filter((resource) => resource !== undefined),
  );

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

  /**
   * Null when a later call has overtaken this one. Building no layers retires everything.
   * Only the photo under the restore brush, `restoredId`, keeps its original in memory.
   */
  build(layers: readonly Layer[], restoredId?: string): Promise<SceneItem[] | null> {
    this.wanted = layers;
    return this.enqueue(async () => {
      if (layers !== this.wanted) return null;
      const items: SceneItem[] = [];
      for (const layer of layers) {
        const known = this.items.find((item) => item.layer.id === layer.id);
        // One layer that cannot be drawn is reported as missing, and the rest can still be edited.
        items.push(await this.prepare(layer, known, restoredId).catch(() => ({ layer })));
      }
      const kept = resourcesOf(items);
      const retired = [...resourcesOf(this.items)].filter((resource) => !kept.has(resource));
      this.items = items;
      this.deliver(items, retired);
      return items;
    });
  }

  private async prepare(layer: Layer, known?: SceneItem, restoredId?: string): Promise<SceneItem> {
    if (known?.layer === layer && !known.photo) return known;
    if (layer.kind === 'image') {
      return { layer, photo: await this.preparePhoto(layer, layer.id === restoredId, known) };
    }
    if (known?.recorded && lookOf(known.layer) === lookOf(layer)) return { ...known, layer };
    const loaded = await loadLayer(layer, this.quote, this.sources, 'preview');
    return { layer, recorded: recordLayer(loaded) };
  }

  /** A new stroke is applied to the pixels in hand, so it costs the same however many came before. */
  private async preparePhoto(
    layer: ImageLayer,
    isRestored: boolean,
    known?: SceneItem,
  ): Promise<Photo | undefined> {
    const before = known?.photo && known.layer.kind === 'image' ? known.layer : undefined;
    const inHand = before?.assetPath === layer.assetPath ? before.eraseMaskPath : undefined;
    const { base, strokes: added } = this.masks.trace(layer.eraseMaskPath, inHand);
    const { documents } = this.sources;
    const flattened = base === inHand ? known?.photo?.image : undefined;
    const earlier = flattened ? [] : await loadStrokes(base, documents);
    if (!earlier) return undefined;
    const strokes = [...earlier, ...added];

    const held = inHand === undefined ? undefined : known?.photo?.original;
    const needsOriginal = !flattened || isRestored || added.some(({ mode }) => mode === 'restore');
    const loaded =
      needsOriginal && !held ? await loadImage(layer.assetPath, documents, 'preview') : null;
    const original = loaded ?? held;
    const start = flattened ?? original;
    if (!start) return undefined;

    const image = strokes.length > 0 ? flattenPhoto({ image: start, original, strokes }) : start;
    if (isRestored) return { image, original, strokes: [] };
    if (loaded !== image) loaded?.dispose();
    return { image, strokes: [] };
  }
}
