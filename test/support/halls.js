import { randomUUID } from 'node:crypto';

import { createStorage } from '@/storage';
import { createHallStore } from '@/store';
import { addQuote } from '@/store/quote.thunks';

import { LocalHost } from '../doubles/local.host';
import { MemoryFiles } from '../doubles/memory.files';
import { MemoryRepository } from '../doubles/memory.repository';

export const fields = (text, speakerName = 'Sam') => ({
  text,
  speakerName,
  speakerContactId: null,
  saidOn: '2024-03-05',
});

/** A whole quote. `emoji` stands for its reactions. */
export function aQuote({ id = randomUUID(), text = 'We ride at dawn', emoji = [], ...rest } = {}) {
  const reactions = emoji.map((each) => ({
    id: randomUUID(),
    quoteId: id,
    participantId: 'me',
    emoji: each,
    createdAt: 1,
  }));
  return {
    id,
    conversationId: 'chat-a',
    ...fields(text),
    createdAt: 1,
    updatedAt: 1,
    reactions,
    ...rest,
  };
}

export const localServices = (overrides) => ({
  host: new LocalHost(),
  repository: new MemoryRepository(),
  documents: new MemoryFiles(),
  cache: new MemoryFiles(),
  contacts: { requestAccess: async () => true, search: async () => [] },
  fallbackFonts: () => [],
  ...overrides,
});

/** Starts the app's state in one hall, as a new process would. */
export async function launch(repository, hallId = 'chat-a') {
  const services = localServices({ repository, host: new LocalHost({ conversationId: hallId }) });
  const storage = createStorage(services);
  const { store, start, flush } = createHallStore(hallId, services, storage);
  await start();
  return {
    ...store,
    services,
    storage,
    add: (text, speaker) => store.dispatch(addQuote(randomUUID(), fields(text, speaker), hallId)),
    texts: () =>
      store
        .getState()
        .hall.quotes.map(({ text }) => text)
        .sort(),
    /** Waits for every write that has been asked for. */
    idle: () => flush().then(() => storage.halls.peek(hallId).catch(() => {})),
  };
}
