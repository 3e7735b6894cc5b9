import { Linking } from 'react-native';

import { SETTINGS_LINK } from '@/constants/links';
import { relaySettingsRequests } from '@/device/settings.relay';

beforeEach(() => jest.clearAllMocks());

test('opens Settings when the request launches the container', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(SETTINGS_LINK);
  await relaySettingsRequests();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a running container opens Settings for the request and for nothing else', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(null);
  await relaySettingsRequests();
  const [[, onLink]] = Linking.addEventListener.mock.calls;
  await onLink({ url: 'quipsake://' });
  expect(Linking.openSettings).not.toHaveBeenCalled();
  await onLink({ url: SETTINGS_LINK });
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
