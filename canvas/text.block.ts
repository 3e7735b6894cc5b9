import type { SkParagraph } from '@shopify/react-native-skia';

import type { Ink } from './text.ink';
import { EM, shapeText, type Slot } from './text.shaper';

/** Card pixels kept clear inside a slot's edge, since a glyph is snapped to whole pixels. */
export const SLOT_INSET = 1;

const UNBOUNDED = 1e7;

export const roomIn = ({ layer }: Slot) => ({
  width: layer.w - 2 * SLOT_INSET,
  height: layer.h - 2 * SLOT_INSET,
});

/** A shaped text that can be tried at any size in its slot. The owner disposes it. */
export class TextBlock {
  readonly paragraph: SkParagraph;
  readonly widestWord: number;

  constructor(
    readonly slot: Slot,
    readonly lineHeight: number,
    readonly ink: Ink,
  ) {
    this.paragraph = shapeText(slot, lineHeight);
    // Measured unwrapped: once Skia splits a word, it leaves the last letter out of this figure.
    this.paragraph.layout(UNBOUNDED);
    this.widestWord = Math.ceil(this.paragraph.getMinIntrinsicWidth());
  }

  withText(text: string): TextBlock {
    return new TextBlock({ ...this.slot, text }, this.lineHeight, this.ink);
  }

  /** Measures another text as it would be set here. */
  measure<Result>(text: string, read: (trial: TextBlock) => Result): Result {
    const trial = this.withText(text);
    const result = read(trial);
    trial.dispose();
    return result;
  }

  /** The slot's width at a size, in the units that the text was shaped in. */
  columnAt(size: number): number {
    return Math.max(
      1,
      Math.floor((roomIn(this.slot).width / size - this.ink.left - this.ink.right) * EM),
    );
  }

  /** How many lines the slot allows at a size. */
  capacityAt(size: number): number {
    const spare = roomIn(this.slot).height / size - this.ink.above - this.ink.below;
    return Math.min(this.slot.layer.maxLines, Math.floor(spare / this.lineHeight) + 1);
  }

  /** Gives the number of lines. */
  wrap(column: number): number {
    this.paragraph.layout(column);
    return Math.round(this.paragraph.getHeight() / (this.lineHeight * EM));
  }

  wrapsWithin(column: number, lineLimit: number): boolean {
    return this.widestWord < column && this.wrap(column) <= lineLimit;
  }

  splitsWordAt(size: number): boolean {
    return this.widestWord >= this.columnAt(size);
  }

  fitsAt(size: number): boolean {
    return this.wrapsWithin(this.columnAt(size), this.capacityAt(size));
  }

  dispose(): void {
    this.paragraph.dispose();
  }
}
