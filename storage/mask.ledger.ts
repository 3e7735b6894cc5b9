import type { FileStore } from '@/services/file.store';
import type { Stroke } from '@/types/mask';
import type { Layer } from '@/types/template';

import { newMaskPath, readMask, writeMask } from './mask.files';

type MaskPath = string | null;

/**
 * The masks made in one visit to the Studio, each as one stroke on top of another mask. A stroke
 * gets its path at once, and the file follows when a draft or a template is about to refer to it.
 */
export class MaskLedger {
  private readonly steps = new Map<string, { parent: MaskPath; stroke: Stroke }>();
  private readonly unwritten = new Set<string>();

  constructor(private readonly documents: FileStore) {}

  extend(parent: MaskPath, stroke: Stroke): string {
    const path = newMaskPath();
    this.steps.set(path, { parent, stroke });
    this.unwritten.add(path);
    return path;
  }

  /** A mask as strokes on a `base`: `known` if it grew from that, or else what the visit began with. */
  trace(path: MaskPath, known?: MaskPath): { base: MaskPath; strokes: Stroke[] } {
    const strokes: Stroke[] = [];
    let base = path;
    while (base !== null && base !== known) {
      const step = this.steps.get(base);
      if (!step) break;
      strokes.push(step.stroke);
      base = step.parent;
    }
    return { base, strokes: strokes.reverse() };
  }

  /** The masks of these layers that have no file yet. */
  owedBy(layers: readonly Layer[]): string[] {
    return layers
      .flatMap((layer) => (layer.kind === 'image' && layer.eraseMaskPath) || [])
      .filter((path) => this.unwritten.has(path));
  }

  async write(layers: readonly Layer[]): Promise<void> {
    for (const path of new Set(this.owedBy(layers))) {
      const { base, strokes } = this.trace(path);
      const earlier = base === null ? [] : await readMask(this.documents, base);
      if (!earlier) throw new Error(`${base} could not be read`);
      await writeMask(this.documents, [...earlier, ...strokes], path);
      this.unwritten.delete(path);
    }
  }
}
