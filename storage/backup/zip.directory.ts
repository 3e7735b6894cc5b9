import { LIMITS } from '@/constants/limits';
import type { PickedFile } from '@/services/backup.files';

import { unusable } from './refusals';

// fflate either needs a whole zip in memory or guesses where its entries end, so the directory is
// read here. Signatures and offsets are those of PKWARE's zip specification.
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const DIRECTORY_END = { signature: 0x06054b50, length: 22 };
const LONGEST_COMMENT = 0xffff;
const SEE_ZIP64 = 0xffffffff;

export interface ZipEntry {
  isEncrypted: boolean;
  method: number;
  crc32: number;
  packedSize: number;
  size: number;
  headerOffset: number;
}

async function readFields(file: PickedFile, offset: number, length: number) {
  if (offset + length > file.size) throw unusable('damaged');
  const bytes = await file.read(offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    u16: (at: number) => view.getUint16(at, true),
    u32: (at: number) => view.getUint32(at, true),
    text: (at: number, size: number) => new TextDecoder().decode(bytes.subarray(at, at + size)),
  };
}

async function locateDirectory(file: PickedFile) {
  if (file.size < DIRECTORY_END.length) throw unusable('foreign');
  const tailLength = Math.min(file.size, DIRECTORY_END.length + LONGEST_COMMENT);
  const { u16, u32 } = await readFields(file, file.size - tailLength, tailLength);
  for (let at = tailLength - DIRECTORY_END.length; at >= 0; at -= 1) {
    if (u32(at) === DIRECTORY_END.signature) {
      return { count: u16(at + 10), length: u32(at + 12), offset: u32(at + 16) };
    }
  }
  const startsAsZip = (await readFields(file, 0, 4)).u32(0) === LOCAL_HEADER.signature;
  throw unusable(startsAsZip ? 'cutOff' : 'foreign');
}

/** A zip's entries by name. */
export async function readDirectory(file: PickedFile): Promise<Map<string, ZipEntry>> {
  const { count, length, offset } = await locateDirectory(file);
  if (offset === SEE_ZIP64) throw unusable('repacked');
  if (length > LIMITS.backupFileBytes) throw unusable('damaged');
  const { u16, u32, text } = await readFields(file, offset, length);

  const entries = new Map<string, ZipEntry>();
  let packedTotal = 0;
  for (let index = 0, at = 0; index < count; index += 1) {
    const nameAt = at + DIRECTORY_HEADER.length;
    if (nameAt > length || u32(at) !== DIRECTORY_HEADER.signature) throw unusable('damaged');
    const entry = {
      isEncrypted: (u16(at + 8) & 1) === 1,
      method: u16(at + 10),
      crc32: u32(at + 16),
      packedSize: u32(at + 20),
      size: u32(at + 24),
      headerOffset: u32(at + 42),
    };
    if (entry.size === SEE_ZIP64) throw unusable('repacked');
    const [nameLength, extraLength, commentLength] = [u16(at + 28), u16(at + 30), u16(at + 32)];
    // Windows PowerShell writes backslashes.
    entries.set(text(nameAt, nameLength).replaceAll('\\', '/'), entry);
    packedTotal += entry.packedSize;
    at = nameAt + nameLength + extraLength + commentLength;
  }
  // Entries that share their bytes would make a small file endless work.
  if (packedTotal > file.size) throw unusable('damaged');
  return entries;
}

/** Where an entry's packed bytes begin. */
export async function locateData(file: PickedFile, entry: ZipEntry): Promise<number> {
  const { u16, u32 } = await readFields(file, entry.headerOffset, LOCAL_HEADER.length);
  const start = entry.headerOffset + LOCAL_HEADER.length + u16(26) + u16(28);
  if (u32(0) !== LOCAL_HEADER.signature || start + entry.packedSize > file.size) {
    throw unusable('damaged');
  }
  return start;
}
