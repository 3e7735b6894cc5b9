import { withAllChosen } from '@/rules/paste/review';
import { selectReview } from '@/store/review.selectors';
import {
  allChosen,
  orderSwapped,
  rowsChanged,
  rowsJoined,
  rowSplit,
  sourceChanged,
} from '@/store/review.slice';
import { addSelectedRows, reviewList } from '@/store/review.thunks';

import { MemoryRepository } from '../doubles/memory.repository';
import { launch } from '../support/halls';

const today = '2024-03-26';
const TEXTS = Array.from({ length: 500 }, (_, at) => `Line ${at}`);
const LIST = TEXTS.map((text) => `"${text}" - Sam`).join('\n');

async function reviewing(list, repository = new MemoryRepository()) {
  const app = await launch(repository);
  await app.dispatch(reviewList(list));
  return { ...app, repository, review: () => selectReview(app.getState()) };
}

async function interruptedImport() {
  const app = await reviewing(LIST);
  let writes = 0;
  app.repository.failsWhen = (method) => method === 'write' && (writes += 1) > 3;
  expect(await app.dispatch(addSelectedRows())).toBeNull();
  await app.idle();
  app.repository.failsWhen = () => false;
  expect(app.texts().length).toBeGreaterThan(0);
  expect(app.review().selected).toHaveLength(TEXTS.length - app.texts().length);
  return app;
}

test('adds the rows in steps, the last one as the newest', async () => {
  const app = await reviewing(LIST);
  const steps = new Set();
  app.subscribe(() => steps.add(app.getState().review.progress.done));
  expect(await app.dispatch(addSelectedRows())).toBe(500);
  expect(steps.size).toBeGreaterThan(3);
  expect(app.getState().hall.quotes.map(({ text }) => text)).toEqual([...TEXTS].reverse());
});

test('a list begun while another is being added is kept', async () => {
  const app = await reviewing(LIST);
  const adding = app.dispatch(addSelectedRows());
  app.dispatch(sourceChanged('The next list'));
  expect(await adding).toBe(500);
  expect(app.getState()).toMatchObject({
    review: { stage: 'source' },
    listSource: { value: 'The next list' },
  });
});

test('an import that failed part of the way adds only the rest when retried', async () => {
  const app = await interruptedImport();
  await app.dispatch(addSelectedRows());
  expect(app.texts()).toEqual([...TEXTS].sort());
});

test('and when the list is pasted again after a restart', async () => {
  const app = await reviewing(LIST, (await interruptedImport()).repository);
  await app.dispatch(addSelectedRows());
  expect(app.texts()).toEqual([...TEXTS].sort());
});

test('repeats are found even if the hall could not be read during the review', async () => {
  const repository = new MemoryRepository();
  await (await launch(repository)).add('It’s Café time');
  repository.failsWhen = (method) => method === 'read';
  const app = await reviewing(`"it's cafe time" - SAM\n"New" - Sam`, repository);
  expect(await app.dispatch(addSelectedRows())).toBeNull();

  repository.failsWhen = () => false;
  expect(await app.dispatch(addSelectedRows())).toBe(1);
  expect(app.texts()).toEqual(['It’s Café time', 'New']);
});

test('more rows than a hall holds are refused whole, and the list stays', async () => {
  const app = await reviewing(
    Array.from({ length: 10_001 }, (_, at) => `"${at}" - Sam`).join('\n'),
  );
  await app.dispatch(addSelectedRows());
  expect(app.getState().review.failure).toContain('10,000 quotes');
  expect(app.review().selected).toHaveLength(10_001);
  expect(app.texts()).toEqual([]);
});

test('"Select all" takes in a doubtful date, but no repeat, notice or incomplete row', async () => {
  const app = await reviewing(
    '"One" - Sam\n"One" - Sam\n"Two" - Ana, 2019\n"Three"\n[25/03/2024, 21:41] Ana: <Media omitted>',
  );
  app.dispatch(allChosen(withAllChosen(app.review().all, false)));
  expect(app.review().selected).toEqual([]);
  app.dispatch(allChosen(withAllChosen(app.review().all, true)));
  expect(app.review().selected.map(({ text }) => text)).toEqual(['One', 'Two']);
});

test('taking the other order reaches into joined rows, and spares a date the user chose', async () => {
  const app = await reviewing('"One" - Sam, 1/2/23\n"Two" - sam, 3/4/23\n"Three" - Ana, 5/6/23');
  const [one, two, three] = app.review().selected;
  app.dispatch(rowsChanged({ ids: [three.id], change: { saidOn: '2020-01-02' }, today }));
  app.dispatch(rowsJoined({ parts: [one, two], today }));
  app.dispatch(orderSwapped());
  expect(app.review().selected[0]).toMatchObject({ text: 'One\nTwo', saidOn: '2023-04-03' });

  app.dispatch(rowSplit(one.id));
  expect(app.review().selected.map(({ saidOn }) => saidOn)).toEqual([
    '2023-02-01',
    '2023-04-03',
    '2020-01-02',
  ]);
});
