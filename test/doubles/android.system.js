import * as Sharing from 'expo-sharing';
import { EventEmitter } from 'node:events';
import { AppState, Dimensions, Keyboard, Linking } from 'react-native';

const WINDOW_HEIGHT = 900;
const NAVIGATION_BAR = 48;

/** Android as React Native and expo-sharing report it. The test must mock expo-sharing. */
export function fakeAndroid() {
  const events = new EventEmitter();
  const listenTo = (source) => (event, listener) => {
    events.on(`${source}:${event}`, listener);
    return { remove: () => events.off(`${source}:${event}`, listener) };
  };
  let window = { height: WINDOW_HEIGHT, fontScale: 1 };
  let payloads = [];

  jest.spyOn(AppState, 'addEventListener').mockImplementation(listenTo('app'));
  jest.spyOn(Dimensions, 'addEventListener').mockImplementation(listenTo('dimensions'));
  jest.spyOn(Dimensions, 'get').mockImplementation(() => window);
  jest.spyOn(Keyboard, 'addListener').mockImplementation(listenTo('keyboard'));
  jest.spyOn(Linking, 'addEventListener').mockImplementation(listenTo('link'));
  Sharing.getSharedPayloads.mockImplementation(() => payloads);
  Sharing.clearSharedPayloads.mockImplementation(() => (payloads = []));
  // The sheet pauses the app, and the promise waits for the user to come back.
  Sharing.shareAsync.mockImplementation(() => new Promise(() => android.setAppState('background')));

  const android = {
    setAppState: (state) => events.emit('app:change', state),
    share(value, shareType = 'text', mimeType = 'text/plain') {
      payloads = [{ value, shareType, mimeType }];
      events.emit('link:url', { url: 'app.quipsake://expo-sharing' });
    },
    showKeyboard(covered, windowTop = 0) {
      const screenY = windowTop + WINDOW_HEIGHT - covered;
      const endCoordinates = { screenY, height: covered - NAVIGATION_BAR };
      events.emit('keyboard:keyboardDidShow', { endCoordinates });
    },
    hideKeyboard: () => events.emit('keyboard:keyboardDidHide', {}),
    scaleText(fontScale) {
      window = { ...window, fontScale };
      events.emit('dimensions:change', { window });
    },
  };
  return android;
}
