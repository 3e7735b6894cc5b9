import type { SkParagraph } from '@shopify/react-native-skia';

import { measureInk, type Ink } from './text.ink';
import { EM, shapeText, type Slot } from './text.shaper';

/** A shaped text that can be tried at any size in its slot. The owner disposes it. */
export class TextBlock {
  readonly paragraph: SkParagraph;
  readonly ink: Ink;

  constructor(
    readonly slot: Slot,
    readonly lineHeight: number,
  ) {
    this.ink = measureInk(slot);
    this.paragraph = shapeText(slot, lineHeight);
  }

  withText(text: string): TextBlock {
    return new TextBlock({ ...this.slot, text }, this.lineHeight);
  }

  /** The slot's width at a size, in the units that the text was shaped in. */
  columnAt(size: number): number {
    return Math.max(
      1,
      Math.floor((this.slot.layer.w / size - this.ink.left - this.ink.right) * EM),
    );
  }

  /** How many lines the slot allows at a size. */
  capacityAt(size: number): number {
    const { h, maxLines } = this.slot.layer;
    const spare = h / size - this.ink.above - this.ink.below;
    return Math.min(maxLines, Math.floor(spare / this.lineHeight) + 1);
  }

  wrap(column: number): { lineCount: number; splitsWord: boolean } {
    this.paragraph.layout(column);
    return {
      lineCount: Math.round(this.paragraph.getHeight() / (this.lineHeight * EM)),
      splitsWord: this.paragraph.getMinIntrinsicWidth() > column - 1,
    };
  }

  wrapsWithin(column: number, lineLimit: number): boolean {
    const { lineCount, splitsWord } = this.wrap(column);
    return lineCount <= lineLimit && !splitsWord;
  }

  fitsAt(size: number): boolean {
    return this.wrapsWithin(this.columnAt(size), this.capacityAt(size));
  }

  dispose(): void {
    this.paragraph.dispose();
  }
}
