import { blankDraft, draftOf } from '@/rules/drafts';
import { draftChanged } from '@/store/drafts.slice';
import { deleteHall, retryReading } from '@/store/hall.thunks';
import { addQuote } from '@/store/quote.thunks';
import { selectSettings, settingsChanged } from '@/store/settings.slice';

import { MemoryRepository } from '../doubles/memory.repository';
import { fields, launch } from '../support/halls';

let repository;
beforeEach(() => {
  repository = new MemoryRepository();
});

async function runOnce(...actions) {
  const app = await launch(repository);
  for (const action of actions) await app.dispatch(action);
  await app.idle();
  return app;
}

describe('settings', () => {
  const failSettingsRead = () =>
    (repository.failsWhen = (method, key) => method === 'read' && key === 'settings');
  beforeEach(() => runOnce(settingsChanged({ citationStyle: 'quotes' })));

  it('follow the user into every chat', async () => {
    const app = await launch(repository, 'chat-b');
    expect(selectSettings(app.getState())).toEqual({ citationStyle: 'quotes', defaultSort: 'top' });
  });

  it('are never written over after a failed read', async () => {
    const stored = repository.values.get('settings');
    failSettingsRead();
    const app = await runOnce();
    repository.failsWhen = () => false;
    app.dispatch(settingsChanged({ defaultSort: 'new' }));
    await app.idle();
    expect(repository.values.get('settings')).toBe(stored);
    expect(app.getState().faults.settings).toBe('unsaved');
  });

  it.each([
    ['on Retry', retryReading()],
    ['when a save shows that storage works again', addQuote('id', fields('Hi'), 'chat-a')],
  ])('come back %s', async (_, recovery) => {
    repository.failsWhen = (method) => method === 'read';
    const app = await runOnce();
    expect(app.getState().faults.settings).toBe('unread');
    repository.failsWhen = () => false;
    await app.dispatch(recovery);
    expect(selectSettings(app.getState()).citationStyle).toBe('quotes');
    expect(app.getState().faults.settings).toBeUndefined();
  });

  it('keep a damaged record, and can still be changed', async () => {
    repository.values.set('settings', '{"vers');
    expect((await runOnce()).getState().faults.settings).toBe('damaged');
    await runOnce(settingsChanged({ defaultSort: 'new' }));

    const state = (await runOnce()).getState();
    expect(selectSettings(state).defaultSort).toBe('new');
    expect(state.faults.settings).toBeUndefined();
    expect(repository.values.get('settings')).toBe('{"vers');
  });

  it('leave a newer format untouched', async () => {
    repository.values.set('settings', '{"version":2}');
    await runOnce(settingsChanged({ defaultSort: 'new' }));
    expect([...repository.values]).toEqual([['settings', '{"version":2}']]);
  });
});

describe('drafts', () => {
  const draft = { ...blankDraft('future-id'), text: 'We ride at' };
  const draftsIn = async (hallId) => (await launch(repository, hallId)).getState().drafts.value;

  it('come back in their own chat only', async () => {
    await runOnce(draftChanged(draft));
    expect(await draftsIn('chat-b')).toEqual([]);
    expect(await draftsIn('chat-a')).toEqual([draft]);
  });

  it('keep an unfinished quote while a saved one is being edited', async () => {
    const saved = await (await launch(repository)).add('Hi');
    const edit = { ...draftOf(saved), text: 'Hi there' };
    await runOnce(draftChanged(draft), draftChanged(edit));
    expect(await draftsIn('chat-a')).toEqual([draft, edit]);
  });

  it('are written on closing, if storage failed while they were typed', async () => {
    repository.failsWhen = (method) => method === 'write';
    const app = await runOnce(draftChanged(draft));
    repository.failsWhen = () => false;
    await app.idle();
    expect(await draftsIn('chat-a')).toEqual([draft]);
  });

  it("outlast the deletion of the chat's hall", async () => {
    await runOnce(draftChanged(draft));
    await runOnce(deleteHall('chat-a'));
    expect(await draftsIn('chat-a')).toEqual([draft]);
  });

  it('do not come back once saved, even if the process ended before they were dropped', async () => {
    await runOnce(draftChanged(draft));
    repository.failsWhen = (method, key) => method === 'write' && key.endsWith('/drafts');
    await runOnce(addQuote(draft.quoteId, fields('We ride at dawn'), 'chat-a'));
    expect(await draftsIn('chat-a')).toEqual([]);
  });
});
