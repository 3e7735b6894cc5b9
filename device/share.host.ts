import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { AppState, Dimensions, Keyboard, type KeyboardMetrics, Linking } from 'react-native';

import { Refusal } from '@/rules/failure';
import type { HostBridge } from '@/services/host.bridge';

import { absentHost } from './absent.host';
import { trackSnapshot } from './host.snapshot';
import { followTextScale } from './text.scale';

// The app draws behind the navigation bar, which `height` leaves out. `screenY` counts it, but
// falls short in the lower half of a split screen.
const overlapOf = ({ height, screenY }: KeyboardMetrics) =>
  Math.round(Math.max(height, Dimensions.get('window').height - screenY));

function onLeavingScreen(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') listener();
  });
  return () => subscription.remove();
}

// `shareAsync` settles only when the user comes back, which can be minutes after the sheet opened.
const openShareSheet = (uri: string) =>
  new Promise<void>((resolve, reject) => {
    const unsubscribe = onLeavingScreen(resolve);
    shareAsync(uri, { dialogTitle: 'Send card' }).then(resolve, reject).finally(unsubscribe);
  });

function takeSharedText() {
  const text = getSharedPayloads().find(({ mimeType }) => mimeType === 'text/plain')?.value;
  clearSharedPayloads();
  return text;
}

/** Android's share sheet, which brings text in and takes cards out but names no conversation. */
export function createShareHost(): HostBridge {
  const { getSnapshot, subscribe, update } = trackSnapshot(absentHost.getSnapshot());
  followTextScale(update);
  /* eslint-disable no-restricted-properties -- Keyboard frames are real on Android. */
  Keyboard.addListener('keyboardDidHide', () => update({ keyboardOverlap: 0 }));
  Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
    update({ keyboardOverlap: overlapOf(endCoordinates) }),
  );
  /* eslint-enable no-restricted-properties */

  return {
    ...absentHost,
    getSnapshot,
    subscribe,
    onWillClose: onLeavingScreen,
    openSettings: () => Linking.openSettings(),

    async insertImage(uri) {
      await openShareSheet(uri).catch((cause: unknown) => {
        throw new Refusal("Couldn't open the share sheet, try again", { cause });
      });
      return 'shared';
    },

    onSharedText(listener) {
      function deliver() {
        const text = takeSharedText();
        if (text) listener(text);
      }
      const subscription = Linking.addEventListener('url', deliver);
      deliver();
      return () => subscription.remove();
    },
  };
}
