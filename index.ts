import { registerRootComponent } from 'expo';
import { StatusBar } from 'expo-status-bar';
import { createElement, Fragment } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { absentHost } from '@/device/absent.host';
import { createMessagesHost } from '@/device/messages.host';
import { deviceServices } from '@/device/services';
import { createShareHost } from '@/device/share.host';
import { messagesModule } from '@/modules/messages-host';

function connectToHost() {
  if (Platform.OS === 'android') return createShareHost();
  return messagesModule ? createMessagesHost(messagesModule) : absentHost;
}

const services = { ...deviceServices, host: connectToHost() };

registerRootComponent(() =>
  createElement(Fragment, null, createElement(StatusBar), createElement(App, { services })),
);
