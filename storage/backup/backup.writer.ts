import { LIMITS } from '@/constants/limits';
import { photosWhere } from '@/rules/backup';
import { today } from '@/rules/days';
import { filesOf } from '@/rules/photoPaths';
import type { Append } from '@/services/backup.files';
import {
  backedUpTemplateSchema,
  manifestSchema,
  quoteBatchSchema,
  type LeftOut,
  type Manifest,
  type Part,
  type Tally,
} from '@/types/backup';

import { encodeRecord } from '../record.codec';
import { MANIFEST_NAME } from './backup.archive';
import { limitPassedByPart, limitPassedByQuote, limitPassedByTemplate } from './backup.limits';
import type { Checkpoint, Phone } from './backup.types';
import { refusePast } from './refusals';
import { createZipWriter } from './zip.writer';

const QUOTES_IN_BATCH = 100;

/** What there is to back up, without reading every quote. */
export async function takeStock({ storage }: Phone) {
  const halls = await storage.halls.list();
  const { templates, damagedCount } = await storage.templates.list();
  const layers = templates.flatMap((template) => template.layers);
  const tally: Tally = {
    halls: halls.length,
    quotes: halls.reduce((count, { summary }) => count + summary.count, 0),
    templates: templates.length,
    photos: new Set(photosWhere(layers, () => true)).size,
  };
  return { hallIds: halls.map(({ id }) => id), templates, layers, damagedCount, tally };
}

/** Holds one hall or one photo at a time. What could not be restored is left out, and counted. */
export async function writeBackup(
  phone: Phone,
  append: Append,
  checkpoint: Checkpoint,
): Promise<LeftOut> {
  const { storage, services } = phone;
  const { hallIds, templates, layers, damagedCount, tally } = await takeStock(phone);
  const paths = new Set(filesOf(layers));
  const settings = await storage.settingsCell().read();
  const leftOut = { records: damagedCount + Number(settings.isDamaged), photos: 0 };
  const manifest: Manifest = {
    madeOn: today(),
    settings: settings.value,
    halls: [],
    templates: [],
    files: [],
    leftOut,
  };

  const zip = createZipWriter(append);
  const expectedParts = tally.quotes / QUOTES_IN_BATCH + tally.halls + tally.templates + paths.size;
  let partsAdded = 0;
  async function add(name: string, bytes: Uint8Array) {
    partsAdded += 1;
    await checkpoint(Math.min(1, partsAdded / expectedParts));
    return zip.add(name, bytes);
  }
  function addRecord(name: string, record: object) {
    const bytes = new TextEncoder().encode(encodeRecord(record).trimEnd());
    refusePast(limitPassedByPart(bytes.length, LIMITS.backupRecordBytes));
    return add(name, bytes);
  }

  for (const [index, hallId] of hallIds.entries()) {
    const contents = await storage.halls.read(hallId);
    const quotes = contents.quotes.filter((quote) => !limitPassedByQuote(quote)).reverse();
    leftOut.records += contents.damagedCount + contents.quotes.length - quotes.length;
    const parts: Part[] = [];
    while (quotes.length > 0) {
      const batch = quoteBatchSchema.parse({ quotes: quotes.splice(0, QUOTES_IN_BATCH) });
      parts.push(await addRecord(`halls/${index + 1}/${parts.length + 1}.json`, batch));
    }
    manifest.halls.push({ ...contents.hall, quotes: parts });
  }

  for (const [index, template] of templates.entries()) {
    const name = `templates/${index + 1}.json`;
    if (limitPassedByTemplate(template)) leftOut.records += 1;
    else manifest.templates.push(await addRecord(name, backedUpTemplateSchema.parse(template)));
  }

  const missing = new Set<string>();
  for (const path of paths) {
    const bytes = await services.documents.read(path);
    if (bytes && bytes.length <= LIMITS.backupFileBytes)
      manifest.files.push(await add(path, bytes));
    else missing.add(path);
  }
  leftOut.photos = new Set(photosWhere(layers, (path) => missing.has(path))).size;

  await addRecord(MANIFEST_NAME, manifestSchema.parse(manifest));
  zip.end();
  return leftOut;
}
