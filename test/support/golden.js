import { readFileSync, writeFileSync } from 'node:fs';

import { decode, pixelsOf } from './skia';

const VISIBLE_DIFFERENCE = 16;

/** How many channel values differ visibly from a stored image. `UPDATE_GOLDENS=1` stores it anew. */
export function differenceFromGolden(image, path) {
  if (process.env.UPDATE_GOLDENS) writeFileSync(path, image.encodeToBytes());
  const golden = decode(readFileSync(path)).bytes;
  return pixelsOf(image).bytes.filter(
    (level, at) => !(Math.abs(level - golden[at]) < VISIBLE_DIFFERENCE),
  ).length;
}
