import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { TapShield } from '@/components/ui/TapShield';
import { Text } from '@/components/ui/Text';

it('turns a crash into a message, and starts again on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('broken');
    return <Text>Working</Text>;
  }
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
    { wrapper: TapShield },
  );
  expect(await screen.findByText('Something went wrong')).toBeVisible();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Working')).toBeVisible();
});
