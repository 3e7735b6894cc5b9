import { randomUUID } from 'node:crypto';

import { hasReacted } from '@/rules/reactions';
import { createStorage } from '@/storage';
import { createHallStore } from '@/store';
import { selectQuotes } from '@/store/hall.selectors';
import { retryReading } from '@/store/hall.thunks';
import { addQuote, deleteQuote, editQuote, toggleReaction } from '@/store/quote.thunks';
import { REACTION_EMOJI } from '@/types/quote';

import { MemoryRepository } from '../doubles/memory.repository';
import { fields, localServices } from '../support/halls';
import { seededRandom } from '../support/random';

const OPERATIONS = 10_000;
// One id begins with another, and one looks like a key of the first.
const CHATS = ['a', 'ab', 'a/page/0'];

/** What each fact may be on disk: its last acknowledged value, or any tried since. */
class Model {
  halls = new Map(CHATS.map((chat) => [chat, new Map()]));

  attempt(chat, quoteId, facts, promise) {
    this.lastTouchedId = quoteId;
    const quotes = this.halls.get(chat);
    const absent = {
      exists: false,
      ...Object.fromEntries(REACTION_EMOJI.map((emoji) => [emoji, false])),
    };
    if (!quotes.has(quoteId)) quotes.set(quoteId, [{ facts: absent, isAcknowledged: true }]);
    const attempt = { facts, isAcknowledged: false };
    quotes.get(quoteId).push(attempt);
    return promise.then(
      () => (attempt.isAcknowledged = true),
      () => false,
    );
  }

  check(chat, stored) {
    const quotes = this.halls.get(chat);
    expect(stored.filter(({ id }) => !quotes.has(id))).toEqual([]);
    expect(new Set(stored.map(({ id }) => id)).size).toBe(stored.length);

    for (const [quoteId, attempts] of quotes) {
      const quote = stored.find(({ id }) => id === quoteId);
      const reactions = quote
        ? REACTION_EMOJI.map((emoji) => [emoji, hasReacted(quote, emoji)])
        : [];
      const facts = {
        exists: Boolean(quote),
        ...(quote && { text: quote.text }),
        ...Object.fromEntries(reactions),
      };
      for (const [name, value] of Object.entries(facts)) {
        const about = attempts.filter((attempt) => name in attempt.facts);
        const possible = about.slice(
          Math.max(
            0,
            about.findLastIndex((attempt) => attempt.isAcknowledged),
          ),
        );
        if (!possible.some((attempt) => attempt.facts[name] === value)) {
          throw new Error(`An acknowledged change to "${name}" of ${quoteId} in ${chat} was lost`);
        }
      }
      if (quote) quotes.set(quoteId, [{ facts, isAcknowledged: true }]);
      else quotes.delete(quoteId);
    }
  }
}

/** One run of the app on an unreliable disk, ended without warning after a number of writes. */
function startProcess(disk, random, tally) {
  let writesLeft = 1 + random.below(60);
  let end;
  const process = { isAlive: true, ended: new Promise((resolve) => (end = resolve)) };

  async function call(method, ...args) {
    const isWrite = method === 'write' || method === 'remove';
    if (isWrite && (writesLeft -= 1) < 0) {
      process.isAlive = false;
      end();
    }
    if (!process.isAlive) return new Promise(() => {});
    if (method === 'write' && args[0].includes('/page/')) {
      tally.largestPage = Math.max(tally.largestPage, Buffer.byteLength(args[1]));
    }
    if (random.below(100) >= (isWrite ? 8 : 2)) return disk[method](...args);

    // A write may land and still report failure.
    if (random.below(2)) await disk[method](...args);
    tally[isWrite ? 'failedWrites' : 'failedReads'] += 1;
    throw new Error('The disk failed');
  }

  const methods = ['read', 'write', 'remove', 'keys'].map((method) => [
    method,
    (...args) => call(method, ...args),
  ]);
  const services = localServices({ repository: Object.fromEntries(methods) });
  const storage = createStorage(services);
  process.openChat = (chat) => {
    const { store, start } = createHallStore(chat, services, storage);
    return { chat, store, opened: start() };
  };
  return process;
}

function act({ chat, store }, model, random) {
  // Now and then a text large enough to push its quote out of a full page.
  const text = `${random.below(1e9)}${'語'.repeat(random.below(2) ? 20 : random.below(7000))}`;
  const quotes = selectQuotes(store.getState());
  // Faults hide in runs of changes to one quote.
  const quote =
    (random.below(2) && quotes.find(({ id }) => id === model.lastTouchedId)) ||
    random.pick([...quotes].sort((a, b) => (a.text < b.text ? -1 : 1)));
  const attempt = (quoteId, facts, thunk) =>
    model.attempt(chat, quoteId, facts, store.dispatch(thunk));
  const roll = random.below(10);

  if (!quote || (roll < 3 && random.below(30) > quotes.length)) {
    const quoteId = randomUUID();
    return attempt(quoteId, { exists: true, text }, addQuote(quoteId, fields(text), chat));
  }
  if (roll < 3) return attempt(quote.id, { exists: false }, deleteQuote(quote.id));
  if (roll < 6) return attempt(quote.id, { text }, editQuote(quote.id, fields(text)));
  const emoji = random.pick(REACTION_EMOJI);
  return attempt(quote.id, { [emoji]: !hasReacted(quote, emoji) }, toggleReaction(quote.id, emoji));
}

it('loses no acknowledged change and leaks nothing between chats, through failures and restarts', async () => {
  const random = seededRandom(20240305);
  const values = new Map();
  const model = new Model();
  const tally = {
    operations: 0,
    acknowledged: 0,
    restarts: 0,
    failedReads: 0,
    failedWrites: 0,
    largestPage: 0,
  };

  for (; tally.operations < OPERATIONS; tally.restarts += 1) {
    const process = startProcess(new MemoryRepository(values), random, tally);
    let open = process.openChat(random.pick(CHATS));
    let inFlight = [];

    while (process.isAlive) {
      if (random.below(40) === 0) open = process.openChat(random.pick(CHATS));
      if (open.store.getState().hall.status === 'failed' && random.below(2)) {
        open.opened = open.store.dispatch(retryReading());
      }
      await Promise.race([open.opened, process.ended]);

      inFlight.push(
        act(open, model, random).then((isAcknowledged) => (tally.acknowledged += isAcknowledged)),
      );
      tally.operations += 1;
      // Two times in three the next tap comes before this one is written.
      if (random.below(3) > 0) continue;
      await Promise.race([Promise.all(inFlight), process.ended]);
      inFlight = [];
    }

    const { halls } = createStorage(localServices({ repository: new MemoryRepository(values) }));
    for (const chat of CHATS) model.check(chat, (await halls.read(chat)).quotes);
  }

  expect(tally.acknowledged).toBeGreaterThan(OPERATIONS / 2);
  expect(Math.min(tally.restarts, tally.failedReads, tally.failedWrites)).toBeGreaterThan(50);
  expect(tally.largestPage).toBeGreaterThan(50_000);
  expect(tally.largestPage).toBeLessThanOrEqual(64_000);
});
