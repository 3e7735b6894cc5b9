import type * as z from 'zod/mini';

import { LIMITS } from '@/constants/limits';
import { BUILT_IN_TEMPLATES } from '@/constants/templates';
import { refuseOversizedBackup } from '@/rules/backup';
import type { PickedFile } from '@/services/backup.files';
import {
  backedUpTemplateSchema,
  manifestSchema,
  quoteBatchSchema,
  type Manifest,
  type Part,
} from '@/types/backup';
import type { Quote } from '@/types/quote';
import type { Template } from '@/types/template';

import { decodeRecord } from '../record.codec';
import {
  limitPassedByHall,
  limitPassedByPart,
  limitPassedByQuote,
  limitPassedByTemplate,
} from './backup.limits';
import type { Checkpoint } from './backup.types';
import { refusePast, unusable } from './refusals';
import { readDirectory, type ZipEntry } from './zip.directory';
import { readEntry } from './zip.reader';

export const MANIFEST_NAME = 'quipsake.json';

const hasRepeats = (values: readonly string[]) => new Set(values).size < values.length;

function readWithin(limit: number, file: PickedFile, entry: ZipEntry) {
  refusePast(limitPassedByPart(entry.size, limit));
  return readEntry(file, entry);
}

async function readRecord<Value>(schema: z.ZodMiniType<Value>, file: PickedFile, entry: ZipEntry) {
  const bytes = await readWithin(LIMITS.backupRecordBytes, file, entry);
  const record = decodeRecord(new TextDecoder().decode(bytes), schema);
  if (record.status !== 'whole') throw unusable(record.status);
  return record.value;
}

/** A backup that was unpacked and zipped again may lie in a folder, its `root`. */
function findManifest(entries: ReadonlyMap<string, ZipEntry>) {
  const [found, another] = [...entries].filter(([name]) => name.split('/').pop() === MANIFEST_NAME);
  if (!found || another) throw unusable(found ? 'several' : 'foreign');
  const [name, entry] = found;
  return { root: name.slice(0, -MANIFEST_NAME.length), entry };
}

/** Gives the unpacked size of the parts that the manifest lists. */
function checkManifest({ halls, templates, files }: Manifest): number {
  const parts = [...halls.flatMap(({ quotes }) => quotes), ...templates, ...files];
  if (hasRepeats(parts.map(({ name }) => name)) || hasRepeats(halls.map(({ id }) => id))) {
    throw unusable('damaged');
  }
  for (const hall of halls) refusePast(limitPassedByHall(hall));
  const totalBytes = parts.reduce((total, { size }) => total + size, 0);
  refuseOversizedBackup(totalBytes);
  return totalBytes;
}

/** One pass over a backup. Each part is checked as it is read, and none is kept. */
export async function openArchive(file: PickedFile, checkpoint: Checkpoint) {
  refuseOversizedBackup(file.size);
  const entries = await readDirectory(file);
  const { root, entry: manifestEntry } = findManifest(entries);
  const manifest = await readRecord(manifestSchema, file, manifestEntry);
  const totalBytes = checkManifest(manifest);

  let bytesRead = 0;
  async function reach({ name, size, crc32 }: Part): Promise<ZipEntry> {
    await checkpoint(bytesRead && bytesRead / totalBytes);
    bytesRead += size;
    const entry = entries.get(root + name);
    if (entry?.size !== size || entry.crc32 !== crc32) throw unusable('damaged');
    return entry;
  }

  return {
    manifest,

    async quotes(hallId: string, part: Part): Promise<Quote[]> {
      const batch = await readRecord(quoteBatchSchema, file, await reach(part));
      return batch.quotes.map((stored) => {
        const reactions = stored.reactions.map((each) => ({ ...each, quoteId: stored.id }));
        const quote = { ...stored, conversationId: hallId, speakerContactId: null, reactions };
        refusePast(limitPassedByQuote(quote));
        return quote;
      });
    },

    async template(part: Part): Promise<Template> {
      const stored = await readRecord(backedUpTemplateSchema, file, await reach(part));
      if (BUILT_IN_TEMPLATES.some(({ id }) => id === stored.id)) throw unusable('damaged');
      const template = { ...stored, builtIn: false };
      refusePast(limitPassedByTemplate(template));
      return template;
    },

    bytes: async (part: Part) => readWithin(LIMITS.backupFileBytes, file, await reach(part)),
  };
}

export type Archive = Awaited<ReturnType<typeof openArchive>>;
