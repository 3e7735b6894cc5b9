import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/contexts/ServicesContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useBackup } from '@/hooks/backup/useBackup';
import { useRestore } from '@/hooks/backup/useRestore';
import { createHallStore } from '@/store';
import { selectSettings, settingsChanged } from '@/store/settings.slice';

import { bytesOf, CHOSEN_SETTINGS, emptyPhone, usedPhone } from '../storage/backup/phones';

let zip;
beforeAll(async () => {
  ({ zip } = await (await usedPhone()).backUp());
});

async function mount(useFlow) {
  const { services, storage } = emptyPhone();
  const { store, start, flush } = createHallStore('chat-a', services, storage);
  await start();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ToastProvider>{children}</ToastProvider>
      </Provider>
    </ServicesContext>
  );
  const { result, unmount } = renderHook(useFlow, { wrapper });

  async function run(action, busy, ...args) {
    act(() => result.current[action](...args));
    await waitFor(() => expect(result.current[busy]).toBe(false), { timeout: 20_000 });
    return result.current;
  }
  return {
    ...{ ...services, store, flush, unmount, run },
    choose(bytes) {
      services.backupFiles.toPick = bytes;
      return run('choose', 'isChoosing');
    },
    restore: ({ step }) => run('restore', 'isRestoring', step.file, step.survey),
  };
}

test('a restore shows in the open hall, the templates and the settings at once', async () => {
  const { choose, restore, store } = await mount(useRestore);
  await restore(await choose(zip));
  const state = store.getState();
  expect(state.hall.quotes).toHaveLength(2);
  expect(state.templates.templates).toHaveLength(2);
  expect(selectSettings(state)).toEqual(CHOSEN_SETTINGS);
});

test('a setting that was chosen but could not be stored is not replaced', async () => {
  const { choose, restore, store, flush, repository } = await mount(useRestore);
  repository.failsWhen = (method) => method === 'write';
  store.dispatch(settingsChanged({ defaultSort: 'new' }));
  await flush();
  repository.failsWhen = () => false;
  await restore(await choose(zip));
  expect(selectSettings(store.getState()).citationStyle).toBe('dash');
});

test('the picked file is let go once refused, restored or left behind', async () => {
  const { choose, restore, unmount, backupFiles } = await mount(useRestore);
  expect((await choose(bytesOf('soup'))).step.name).toBe('refused');
  expect(backupFiles.openCount).toBe(0);
  expect((await restore(await choose(zip))).step.name).toBe('restored');
  expect(backupFiles.openCount).toBe(0);
  await choose((await (await usedPhone()).backUp()).zip);
  expect(backupFiles.openCount).toBe(1);
  unmount();
  expect(backupFiles.openCount).toBe(0);
});

test('canceling the file picker says nothing, and its failure is shown', async () => {
  const { choose, backupFiles } = await mount(useRestore);
  expect((await choose(null)).step).toEqual({ name: 'choosing' });
  backupFiles.pick = () => Promise.reject(new Error('No picker'));
  expect((await choose(null)).step.cause).toContain("couldn't be read");
});

test('canceling the folder picker says nothing, and its failure is shown', async () => {
  const { run, backupFiles } = await mount(useBackup);
  backupFiles.folder = null;
  expect(await run('save', 'isSaving')).toMatchObject({ saved: null, failure: null });
  backupFiles.save = () => Promise.reject(new Error('No picker'));
  expect((await run('save', 'isSaving')).failure).toContain("Couldn't save the backup");
});
