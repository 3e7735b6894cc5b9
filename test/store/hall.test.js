import { LIMITS } from '@/constants/limits';
import { createHallStore } from '@/store';
import { selectQuotes } from '@/store/hall.selectors';
import {
  bringOver,
  deleteHall,
  mergeQuotes,
  previewBringOver,
  retryReading,
  updateHall,
} from '@/store/hall.thunks';
import { addQuote, deleteQuote, editQuote, moveQuote, toggleReaction } from '@/store/quote.thunks';
import { REACTION_EMOJI } from '@/types/quote';

import { MemoryRepository } from '../doubles/memory.repository';
import { aQuote, fields, launch } from '../support/halls';

const PAGE = 'hall/chat-a/page/0';
const RECORD = 'hall/chat-a/record';
const many = (count, rest) =>
  Array.from({ length: count }, (_, index) =>
    aQuote({ text: `Quote ${index}`, createdAt: index, ...rest }),
  );
const emojiOf = (quote) => quote.reactions.map(({ emoji }) => emoji);

let repository, app;
beforeEach(async () => {
  repository = new MemoryRepository();
  app = await launch(repository);
});

async function keysWrittenBy(work) {
  await app.idle();
  repository.calls.length = 0;
  await work();
  await app.idle();
  return repository.calls.filter(({ method }) => method === 'write').map(({ key }) => key);
}

function rewrite(key, change) {
  const record = JSON.parse(repository.values.get(key));
  change(record);
  repository.values.set(key, JSON.stringify(record));
}

/** Lets `count` more writes through, as if the process ended there. */
function failAfterWrites(count) {
  repository.failsWhen = (method) =>
    (method === 'write' || method === 'remove') && (count -= 1) < 0;
}

describe('saving', () => {
  it('stores nothing for a chat that was only opened', async () => {
    await app.idle();
    expect(await repository.keys()).toEqual([]);
  });

  it('writes one page and the summary, however large the hall', async () => {
    const quotes = many(1000);
    await app.dispatch(mergeQuotes(quotes));
    const onePage = [expect.stringContaining('/page/'), RECORD];

    expect(await keysWrittenBy(() => app.add('New'))).toEqual(onePage);
    expect(await keysWrittenBy(() => app.dispatch(toggleReaction(quotes[7].id, '🔥')))).toEqual(
      onePage,
    );
    expect(
      await keysWrittenBy(() => app.dispatch(editQuote(quotes[7].id, fields('Edited')))),
    ).toEqual(onePage);
    expect(await keysWrittenBy(() => app.dispatch(deleteQuote(quotes[7].id)))).toEqual(onePage);
  });

  it('keeps every value between 1,025 characters and 64 kB, even with every reaction', async () => {
    const quotes = many(300, { emoji: REACTION_EMOJI });
    quotes.forEach(({ reactions }) =>
      reactions.forEach((reaction) => (reaction.createdAt = Date.now())),
    );
    await app.dispatch(mergeQuotes(quotes));
    await app.idle();
    for (const value of repository.values.values()) {
      expect(value.length).toBeGreaterThan(1024);
      expect(Buffer.byteLength(value)).toBeLessThanOrEqual(64_000);
    }
  });

  it('saves one draft once, and never over another quote', async () => {
    const save = (text) => app.dispatch(addQuote('draft', fields(text), 'chat-a'));
    await Promise.all([save('First'), save('First')]);
    await save('Second');
    expect((await launch(repository)).texts()).toEqual(['First', 'Second']);
  });

  it('takes the 10,000th quote and refuses the next, naming the limit', async () => {
    await app.dispatch(mergeQuotes(many(LIMITS.quotesInHall - 1)));
    const last = await app.add('The last');
    await expect(app.add('One more')).rejects.toThrow('A hall holds up to 10,000 quotes');
    await app.dispatch(editQuote(last.id, fields('Still editable')));
    expect(app.texts()).toHaveLength(10_000);
  });

  it('deletes a quote with its reactions, leaving none of it stored', async () => {
    const quote = await app.add('A secret');
    await app.dispatch(toggleReaction(quote.id, '🔥'));
    await app.dispatch(deleteQuote(quote.id));
    await app.idle();
    expect([...repository.values.values()].join()).not.toMatch(/A secret|🔥/);
  });
});

describe('reactions', () => {
  it('stay one per emoji when the participant id changes, and leave updatedAt alone', async () => {
    const quote = await app.add('Hi');
    await app.dispatch(toggleReaction(quote.id, '🔥'));
    app.services.host.localParticipantId = 'after-reinstall';
    await Promise.all(
      ['🔥', '😂', '💯', '💯'].map((emoji) => app.dispatch(toggleReaction(quote.id, emoji))),
    );

    const [stored] = (await launch(repository)).getState().hall.quotes;
    expect(stored).toMatchObject({
      updatedAt: quote.updatedAt,
      reactions: [{ emoji: '😂', participantId: 'after-reinstall' }],
    });
  });

  it('show at once, and only the one that failed rolls back', async () => {
    const quote = await app.add('Hi');
    await app.idle();
    const failing = new Set(['write']);
    repository.failsWhen = (method) => failing.delete(method);

    const taps = ['🔥', '😂'].map((emoji) => app.dispatch(toggleReaction(quote.id, emoji)));
    expect(emojiOf(selectQuotes(app.getState())[0])).toEqual(['🔥', '😂']);
    expect((await Promise.allSettled(taps)).map(({ status }) => status)).toEqual([
      'rejected',
      'fulfilled',
    ]);
    expect(emojiOf(selectQuotes(app.getState())[0])).toEqual(['😂']);
  });
});

describe('faults', () => {
  beforeEach(async () => {
    await app.add('One');
    await app.add('Two');
    await app.idle();
  });

  it('writes nothing while a page cannot be read, and opens on Retry', async () => {
    const before = new Map(repository.values);
    repository.failsWhen = (method, key) => method === 'read' && key === PAGE;
    app = await launch(repository);
    expect(app.getState().hall).toMatchObject({ status: 'failed', quotes: [] });
    await expect(app.add('Three')).rejects.toThrow();
    await app.idle();
    expect(repository.values).toEqual(before);

    repository.failsWhen = () => false;
    await app.dispatch(retryReading());
    expect(app.texts()).toEqual(['One', 'Two']);
  });

  it('opens the rest around a damaged quote, and writes it back as it was', async () => {
    rewrite(PAGE, (page) => (page.quotes[0].saidOn = 'soon'));
    const [damaged] = JSON.parse(repository.values.get(PAGE)).quotes;
    app = await launch(repository);
    expect(app.getState().hall.damagedCount).toBe(1);
    expect(app.texts()).toEqual(['Two']);

    await app.dispatch(deleteQuote(app.getState().hall.quotes[0].id));
    expect(JSON.parse(repository.values.get(PAGE)).quotes).toEqual([damaged]);
  });

  it.each([
    [PAGE, ['Three']],
    [RECORD, ['One', 'Three', 'Two']],
  ])('leaves %s alone when it is cut off, and still saves', async (key, texts) => {
    const cutOff = repository.values.get(key).slice(0, 90);
    repository.values.set(key, cutOff);
    app = await launch(repository);
    await app.add('Three');
    await app.idle();

    app = await launch(repository);
    expect(app.texts()).toEqual(texts);
    expect(app.getState().hall.damagedCount).toBe(1);
    expect(repository.values.get(key)).toBe(cutOff);
  });

  it.each([PAGE, RECORD])('touches nothing when %s has a newer format', async (key) => {
    rewrite(key, (record) => (record.version = 2));
    const before = new Map(repository.values);
    app = await launch(repository);
    expect(app.getState().hall.failure).toMatch(/newer Quipsake/);
    await expect(app.add('Three')).rejects.toThrow(/newer Quipsake/);
    await app.idle();
    expect(repository.values).toEqual(before);
  });

  it.each([
    ['stale', (record) => (record.summary.count = 9)],
    ['damaged', (record) => (record.summary = 'nonsense')],
  ])('rebuilds a %s summary from the pages', async (_, spoil) => {
    rewrite(RECORD, spoil);
    app = await launch(repository);
    expect((await app.storage.halls.peek('chat-a')).summary.count).toBe(2);
    expect(app.getState().hall.damagedCount).toBe(0);
  });

  it('lists a hall whose record was never written', async () => {
    repository.values.delete(RECORD);
    app = await launch(repository, 'chat-b');
    expect(await app.storage.halls.list()).toMatchObject([{ id: 'chat-a', summary: { count: 2 } }]);
  });
});

describe('between halls', () => {
  it('merges by id: the newer edit wins and reactions join', async () => {
    await app.dispatch(
      mergeQuotes([
        aQuote({ id: 'x', text: 'Old', emoji: ['🔥'] }),
        aQuote({ id: 'y', text: 'Mine', updatedAt: 9 }),
      ]),
    );
    const counts = await app.dispatch(
      mergeQuotes([
        aQuote({ id: 'x', text: 'New', updatedAt: 2, emoji: ['🔥', '😂'] }),
        aQuote({ id: 'y', text: 'Theirs', updatedAt: 2, emoji: ['👏'] }),
        aQuote({ id: 'z', text: 'Added', conversationId: 'elsewhere' }),
      ]),
    );
    expect(counts).toEqual({ added: 1, updated: 2 });
    expect(
      app
        .getState()
        .hall.quotes.map((quote) => [quote.text, quote.conversationId, ...emojiOf(quote)]),
    ).toEqual([
      ['New', 'chat-a', '🔥', '😂'],
      ['Mine', 'chat-a', '👏'],
      ['Added', 'chat-a'],
    ]);
  });

  it.each([0, 1, 2])(
    'finishes a bring-over that stopped after %i writes, with nothing twice',
    async (writes) => {
      await app.dispatch(mergeQuotes(many(300)));
      await app.idle();
      let other = await launch(repository, 'chat-b');
      failAfterWrites(writes);
      await expect(other.dispatch(bringOver('chat-a'))).rejects.toThrow();
      await other.idle();

      repository.failsWhen = () => false;
      other = await launch(repository, 'chat-b');
      const missing = { added: 300 - other.texts().length, updated: 0 };
      expect(await other.dispatch(previewBringOver('chat-a'))).toEqual(missing);
      expect(await other.dispatch(bringOver('chat-a'))).toEqual(missing);
      expect(await other.dispatch(bringOver('chat-a'))).toEqual({ added: 0, updated: 0 });
      expect(other.texts()).toEqual((await launch(repository)).texts());
    },
  );

  it.each([
    [0, ['Hi'], []],
    [1, ['Hi'], ['Hi']],
    [2, [], ['Hi']],
  ])('keeps a quote whose move stopped after %i writes', async (writes, inSource, inTarget) => {
    const quote = await app.add('Hi');
    await app.idle();
    failAfterWrites(writes);
    await app.dispatch(moveQuote(quote.id, 'chat-b')).catch(() => {});
    expect((await launch(repository)).texts()).toEqual(inSource);
    expect((await launch(repository, 'chat-b')).texts()).toEqual(inTarget);
  });

  it('refuses a reaction that comes during a move, rather than take it and lose it', async () => {
    const { id } = await app.add('Hi');
    const moved = app.dispatch(moveQuote(id, 'chat-b'));
    await expect(app.dispatch(toggleReaction(id, '🔥'))).rejects.toThrow('no longer in this hall');
    await moved;
    expect(app.texts()).toEqual([]);
  });

  it('does not let a copy that was saved unchanged win over a real edit', async () => {
    await app.dispatch(mergeQuotes([aQuote({ id: 'x', text: 'Typo' })]));
    await app.dispatch(editQuote('x', fields('Typo')));
    await app.dispatch(mergeQuotes([aQuote({ id: 'x', text: 'Corrected', updatedAt: 2 })]));
    expect(app.texts()).toEqual(['Corrected']);
  });

  it("keeps the open chat's members when work from the last chat ends late", async () => {
    app.services.host.update({ conversationId: 'chat-b', participantIds: ['ana', 'sam'] });
    const next = createHallStore('chat-b', app.services, app.storage);
    await next.start();
    await app.dispatch(mergeQuotes(many(1)));
    await next.store.dispatch(addQuote('draft', fields('Hi'), 'chat-b'));
    expect(await app.storage.halls.peek('chat-b')).toMatchObject({
      participantIds: ['ana', 'sam'],
    });
  });

  it('deletes one hall, and not one whose id begins the same', async () => {
    await app.add('Gone');
    await app.dispatch(updateHall('chat-a/b', { name: 'Kept' }));
    await app.dispatch(deleteHall('chat-a'));
    expect(app.texts()).toEqual([]);
    expect(await app.storage.halls.list()).toMatchObject([{ id: 'chat-a/b', name: 'Kept' }]);
  });
});
