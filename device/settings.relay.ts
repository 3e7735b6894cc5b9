import { Linking } from 'react-native';

import { SETTINGS_LINK } from '@/constants/links';

async function relay(link: string | null) {
  if (link === SETTINGS_LINK) await Linking.openSettings();
}

/** A Messages extension may open only its container, so the container opens Settings for it. */
export async function relaySettingsRequests() {
  Linking.addEventListener('url', ({ url }) => relay(url));
  await relay(await Linking.getInitialURL());
}
