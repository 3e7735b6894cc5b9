import * as z from 'zod/mini';

import { Refusal } from '@/rules/failure';

const FORMAT_VERSION = 1;

// AsyncStorage on iOS can lose a value that shrinks to 1,024 characters, so none is ever that short.
const PADDED_LENGTH = 1025;

const versionedSchema = z.object({ version: z.int() });

type Decoded<T> = { status: 'whole'; value: T } | { status: 'damaged' | 'newer' };

export const encodeRecord = (value: object): string =>
  JSON.stringify({ version: FORMAT_VERSION, ...value }).padEnd(PADDED_LENGTH);

export function decodeRecord<T>(stored: string, schema: z.ZodMiniType<T>): Decoded<T> {
  try {
    const json: unknown = JSON.parse(stored);
    if (versionedSchema.parse(json).version > FORMAT_VERSION) return { status: 'newer' };
    return { status: 'whole', value: schema.parse(json) };
  } catch {
    return { status: 'damaged' };
  }
}

/** Null when the record is damaged. Refuses one of a newer format, which must be left untouched. */
export function openRecord<T>(stored: string, schema: z.ZodMiniType<T>): T | null {
  const decoded = decodeRecord(stored, schema);
  if (decoded.status === 'newer') {
    throw new Refusal('This was saved by a newer Quipsake. Update the app to open it.');
  }
  return decoded.status === 'whole' ? decoded.value : null;
}
