import * as z from 'zod/mini';

import type { Services } from '@/services';
import { draftSchema } from '@/types/draft';
import { settingsSchema } from '@/types/settings';
import { studioDraftSchema } from '@/types/studio';

import { CardFiles } from './card.files';
import { FileSweeper } from './file.sweeper';
import { GuardedCell } from './guarded.cell';
import { HallStorage } from './hall.storage';
import { createLastHall } from './last.hall';
import { KEYS } from './storage.keys';
import { createTaskQueue } from './task.queue';
import { TemplateStorage } from './template.storage';

/** One for the life of the process, so a write from the last chat is done before the next one reads. */
export function createStorage({ repository, documents, cache }: Services) {
  const enqueue = createTaskQueue();
  const cell = <Value>(key: string, schema: z.ZodMiniType<Value>) =>
    new GuardedCell(repository, enqueue, key, schema);

  const halls = new HallStorage(repository, enqueue);
  const templates = new TemplateStorage(repository, enqueue);
  const studioDraftCell = () => cell(KEYS.studioDraft, z.nullable(studioDraftSchema));

  return {
    halls,
    lastHall: createLastHall(cell(KEYS.lastHall, z.string()), halls),
    templates,
    sweeper: new FileSweeper(documents, templates, studioDraftCell()),
    cardFiles: new CardFiles(cache),
    // Each caller gets a cell of its own, because the guard is about what that caller has read.
    settingsCell: () => cell(KEYS.settings, settingsSchema),
    draftsCell: (hallId: string) => cell(KEYS.drafts(hallId), z.array(draftSchema)),
    listCell: (hallId: string) => cell(KEYS.list(hallId), z.string()),
    studioDraftCell,
  };
}

export type Storage = ReturnType<typeof createStorage>;
