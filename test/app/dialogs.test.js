import { AccessibilityInfo } from 'react-native';

import { renderApp, tap } from '../support/app';

it("moves a screen reader's focus into a sheet as it opens", async () => {
  const send = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent');
  await renderApp({ quotes: [{ text: 'We ride at dawn' }] });
  await tap('See all 1', 'Menu');
  const events = send.mock.calls.map(([view, event]) => [view.props.role, event]);
  expect(events).toEqual([['dialog', 'focus']]);
});
