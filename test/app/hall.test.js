import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';

import { MemoryRepository } from '../doubles/memory.repository';
import { button, renderApp, tap, wait } from '../support/app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

/** How far down the list a row is. */
function topOf(text) {
  let view = button(text);
  while (StyleSheet.flatten(view.props.style)?.top === undefined) view = view.parent;
  return StyleSheet.flatten(view.props.style).top;
}

it('holds a row still while it is reacted to, then moves it within a second', async () => {
  await renderApp({ quotes: [{ text: 'Older' }, { text: 'Newer' }] });
  await tap('See all 2');

  for (const name of ['😂 0', '🔥 0', '💯 0']) {
    fireEvent.press(screen.getAllByRole('button', { name })[1]);
    await wait(600);
    expect(topOf(/Newer/)).toBe(0);
  }
  expect(impactAsync).toHaveBeenCalledTimes(3);

  await wait(150);
  expect(topOf(/Older/)).toBe(0);
});

it("offers a screen reader the swipe's Edit and Delete", async () => {
  const perform = (actionName) =>
    fireEvent(button(/Hi/), 'accessibilityAction', { nativeEvent: { actionName } });
  await renderApp({ quotes: [{ text: 'Hi' }] });
  await tap('See all 1');
  expect(button(/Hi/).props.accessibilityActions.map(({ label }) => label)).toEqual([
    'Edit',
    'Delete',
  ]);

  perform('Edit');
  expect(await screen.findByLabelText('Quote')).toHaveDisplayValue('Hi');
  await tap('Cancel');
  perform('Delete');
  await tap('Delete');
  expect(await screen.findByText('No quotes yet, save the first one')).toBeVisible();
});

it('paints the Compact Hall from the summary while the pages are still being read', async () => {
  const { repository: first } = await renderApp({ quotes: [{ text: 'We ride at dawn' }] });
  screen.unmount();

  const repository = new MemoryRepository(first.values);
  repository.keys = () => new Promise(() => {});
  await renderApp({ repository });
  expect(button(/We ride at dawn/)).toBeVisible();
});
