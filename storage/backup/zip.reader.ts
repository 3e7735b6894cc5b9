import { Inflate, ZipPassThrough } from 'fflate';

import type { PickedFile } from '@/services/backup.files';

import { unusable } from './refusals';
import { locateData, type ZipEntry } from './zip.directory';

const STORED = 0;
const DEFLATED = 8;
/** Small, because a piece can inflate a thousandfold before its size is seen. */
const PIECE_BYTES = 8_192;
/** Input that may go by with no output: an uncompressed block, of up to 64 kB, comes out whole. */
const LEEWAY_BYTES = 100_000;

// fflate offers its CRC-32 only through an entry.
function crc32Of(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

async function inflate(file: PickedFile, start: number, { size, packedSize }: ZipEntry) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  let unanswered = 0;
  const inflater = new Inflate((piece) => {
    // Throws at the first piece past the declared size.
    bytes.set(piece, filled);
    filled += piece.length;
    unanswered = piece.length > 0 ? 0 : unanswered + PIECE_BYTES;
  });
  for (let taken = 0; taken < packedSize; taken += PIECE_BYTES) {
    // fflate piles up whatever follows the end of a stream.
    if (unanswered > LEEWAY_BYTES) throw unusable('damaged');
    const piece = await file.read(start + taken, Math.min(PIECE_BYTES, packedSize - taken));
    try {
      inflater.push(piece, taken + PIECE_BYTES >= packedSize);
    } catch {
      throw unusable('damaged');
    }
  }
  return bytes.subarray(0, filled);
}

/** An entry's bytes, checked against its size and checksum. The caller bounds `entry.size`. */
export async function readEntry(file: PickedFile, entry: ZipEntry): Promise<Uint8Array> {
  const { isEncrypted, method, size, crc32 } = entry;
  if (isEncrypted || (method !== STORED && method !== DEFLATED)) throw unusable('repacked');
  const start = await locateData(file, entry);
  const bytes = await (method === STORED ? file.read(start, size) : inflate(file, start, entry));
  if (bytes.length !== size || crc32Of(bytes) !== crc32) throw unusable('damaged');
  return bytes;
}
