import * as z from 'zod/mini';

const FORMAT_VERSION = 1;

// AsyncStorage on iOS can lose a value that shrinks to 1,024 characters, so none is ever that short.
const PADDED_LENGTH = 1025;

const versionedSchema = z.object({ version: z.int() });

export type Decoded<T> = { status: 'whole'; value: T } | { status: 'damaged' | 'newer' };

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
