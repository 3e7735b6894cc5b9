import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createStorage } from '@/storage';

import { LocalHost } from '../doubles/local.host';
import { button, renderApp, tap, wait } from '../support/app';

const JORDAN = { id: 'contact-7', name: 'Jordan Lee' };
const withSearch = (search) => ({ contacts: { requestAccess: jest.fn(async () => true), search } });
const storedQuotes = async (services) =>
  (await createStorage(services).halls.read('chat-a')).quotes;

async function enter(field, text) {
  fireEvent(screen.getByLabelText(field), 'focus');
  fireEvent.changeText(screen.getByLabelText(field), text);
  await wait(0);
}

it('focuses no field until the host has expanded', async () => {
  const host = new LocalHost();
  host.requestExpand = jest.fn(() => new Promise(() => {}));
  await renderApp({ host });
  TextInput.prototype.focus.mockClear();

  await tap('Save quote');
  await wait(1000);
  expect(host.requestExpand).toHaveBeenCalledTimes(1);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();

  await act(async () => host.update({ presentation: 'expanded' }));
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

it('writes the draft at once when the host is about to close', async () => {
  const { host, repository } = await renderApp();
  await tap('Save quote');
  fireEvent.changeText(screen.getByLabelText('Quote'), 'Last words');
  await act(async () => host.close());
  expect(repository.values.get('hall/chat-a/drafts')).toContain('Last words');
});

it('asks for contacts once, and never lets a slow answer replace a newer one', async () => {
  const answer = {};
  const { contacts } = await renderApp(
    withSearch((query) => new Promise((resolve) => (answer[query] = resolve))),
  );
  await tap('Save quote');
  await enter('Speaker', 'An');
  await enter('Speaker', 'Jor');
  await act(async () => answer.Jor([JORDAN]));
  await act(async () => answer.An([{ id: 'contact-1', name: 'Ana' }]));

  expect(button('Jordan Lee')).toBeVisible();
  expect(contacts.requestAccess).toHaveBeenCalledTimes(1);
});

it('shows the Settings note when the contacts cannot be read', async () => {
  const { host } = await renderApp(withSearch(() => Promise.reject(new Error('unavailable'))));
  await tap('Save quote');
  await enter('Speaker', 'Jor');
  await tap('Open Settings');
  expect(host.calls).toContainEqual({ method: 'openSettings' });
});

it("keeps a chosen contact's id until the name is edited", async () => {
  const services = await renderApp(withSearch(async () => [JORDAN]));
  await tap('Save quote');
  await enter('Quote', 'Hi');
  await enter('Speaker', 'Jor');
  await tap('Jordan Lee', 'Save');
  expect(await storedQuotes(services)).toMatchObject([
    { speakerName: 'Jordan Lee', speakerContactId: 'contact-7' },
  ]);

  await tap(/Hi/, 'Edit');
  await enter('Speaker', 'Jordan L');
  await tap('Save');
  expect(await storedQuotes(services)).toMatchObject([
    { speakerName: 'Jordan L', speakerContactId: null },
  ]);
});

it("can edit today's quote after a flight west", async () => {
  jest.setSystemTime(new Date(2024, 2, 4, 20));
  const services = await renderApp({ quotes: [{ text: 'Hi', saidOn: '2024-03-05' }] });
  await tap(/Hi/, 'Edit');
  await enter('Quote', 'Hi again');
  await tap('Save');
  expect(await storedQuotes(services)).toMatchObject([{ text: 'Hi again', saidOn: '2024-03-05' }]);
});
