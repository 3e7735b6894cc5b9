import * as fc from 'fast-check';

import { BLANK_LAYERS, NEW_PHOTO } from '@/constants/templates/starters';
import { filesOf } from '@/rules/photoPaths';
import { readMask } from '@/storage/mask.files';
import { MaskLedger } from '@/storage/mask.ledger';
import { writePhoto } from '@/storage/photo.files';
import { studioDraftChanged } from '@/store/studioDraft.slice';
import { deleteTemplate, saveTemplate, sweepFiles } from '@/store/templates.thunks';

import { MemoryFiles } from '../doubles/memory.files';
import { MemoryRepository } from '../doubles/memory.repository';
import { launch } from '../support/halls';
import { anyLayer, holds } from '../support/layers';

const picked = { extension: 'jpg', full: Uint8Array.of(1), preview: Uint8Array.of(2) };
const aStroke = (x) => ({ mode: 'erase', diameter: 0.1, points: [x, 0.5] });
const aDraft = (layers) => ({ sourceId: null, newId: 'new', layers });

async function start() {
  const app = await launch(new MemoryRepository());
  const { documents, repository } = app.services;
  return {
    ...app,
    documents,
    repository,
    paths: () => [...documents.files.keys()].sort(),
    save: (id, layers) => app.dispatch(saveTemplate({ id, name: id, layers })),
    importPhoto: async () => ({ ...NEW_PHOTO, assetPath: await writePhoto(documents, picked) }),
  };
}

test('a template and a draft come back exactly as they were, in any hall', () =>
  holds(
    fc.asyncProperty(fc.array(anyLayer), async (layers) => {
      const app = await start();
      await app.save('mine', layers);
      app.dispatch(studioDraftChanged(aDraft(layers)));
      await app.idle();

      const later = await launch(app.repository, 'chat-b');
      const { templates } = await later.storage.templates.list();
      expect(templates).toEqual(app.getState().templates.templates);
      expect(templates[0].layers).toEqual(layers);
      expect(later.getState().studioDraft.value).toEqual(aDraft(layers));
    }),
    60,
  ));

test('a sweep never takes a file in use, and in the end takes every other', () => {
  const anyAction = fc.constantFrom(
    'import',
    'erase',
    'edit',
    'save',
    'discard',
    'delete',
    'sweep',
  );
  const anyStep = fc.tuple(anyAction, fc.constantFrom('a', 'b', 'c'), fc.nat(9));
  return holds(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 40, size: 'max' }), async (steps) => {
      const app = await start();
      const masks = new MaskLedger(app.documents);
      const saved = new Map();
      let work = [];
      const inUse = () => [...new Set(filesOf([...work, ...[...saved.values()].flat()]))].sort();
      const erased = (layer) => ({ ...layer, eraseMaskPath: masks.extend(null, aStroke(0)) });

      for (const [action, id, luck] of steps) {
        app.repository.failsWhen = (method) => method === ['read', 'write', 'remove', 'keys'][luck];
        if (action === 'import') work = [...work, await app.importPhoto()];
        if (action === 'erase') await masks.write((work = work.map(erased)));
        if (action === 'edit') work = saved.get(id) ?? [];
        if (action === 'discard') work = [];
        app.dispatch(studioDraftChanged(aDraft(work)));
        if (action === 'save')
          await app.save(id, work).then(
            () => saved.set(id, work),
            () => {},
          );
        if (action === 'delete')
          await app.dispatch(deleteTemplate(id)).then(
            () => saved.delete(id),
            () => {},
          );
        if (action === 'sweep') await app.dispatch(sweepFiles());
        await app.idle();
        expect(app.paths()).toEqual(expect.arrayContaining(inUse()));
      }

      app.repository.failsWhen = () => false;
      app.dispatch(studioDraftChanged(aDraft(work)));
      await app.idle();
      await app.storage.sweeper.sweep();
      expect(app.paths()).toEqual(inUse());
    }),
    80,
  );
});

test.each([
  ['damaged', '{'],
  ['of a newer format', '{"version":99}'],
])('nothing is swept while a template is %s', async (_, stored) => {
  const app = await start();
  await app.importPhoto();
  await app.repository.write('template/odd', stored);
  await app.dispatch(sweepFiles());
  expect(app.paths()).toHaveLength(2);
});

test('nothing is swept during a hold, even one that comes and goes mid-sweep', async () => {
  const app = await start();
  const { sweeper } = app.storage;
  await app.importPhoto();

  const release = sweeper.hold();
  await sweeper.sweep();
  release();
  const sweeping = sweeper.sweep();
  sweeper.hold()();
  await sweeping;
  expect(app.paths()).toHaveLength(2);

  await sweeper.sweep();
  expect(app.paths()).toEqual([]);
});

test('at 200 templates one can still be changed, and keeps its date, but none added', async () => {
  const app = await start();
  for (let id = 0; id < 200; id += 1) await app.save(`${id}`, []);
  const [{ createdAt }] = app.getState().templates.templates;
  await expect(app.save('more', [])).rejects.toThrow('up to 200 templates');
  await app.save('0', BLANK_LAYERS);

  const { templates } = await app.storage.templates.list();
  expect(templates).toHaveLength(200);
  expect(templates[0]).toMatchObject({ id: '0', createdAt, layers: BLANK_LAYERS });
});

test('strokes on a shared mask go to a new file, and only masks in use are written', async () => {
  const documents = new MemoryFiles();
  const masked = (eraseMaskPath) => [{ ...NEW_PHOTO, eraseMaskPath }];
  const firstVisit = new MaskLedger(documents);
  const shared = firstVisit.extend(firstVisit.extend(null, aStroke(1)), aStroke(2));
  await firstVisit.write(masked(shared));
  const secondVisit = new MaskLedger(documents);
  const own = secondVisit.extend(shared, aStroke(3));
  await secondVisit.write(masked(own));

  expect([...documents.files.keys()]).toEqual([shared, own]);
  expect(await readMask(documents, shared)).toEqual([1, 2].map(aStroke));
  expect(await readMask(documents, own)).toEqual([1, 2, 3].map(aStroke));
});
