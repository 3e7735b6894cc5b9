import { useSyncExternalStore } from 'react';

import { chatHost, isChatInFront } from '../chat.host';
import { useLive } from '../live.value';
import { chatById } from '../sample.chats';
import { switches } from '../switches';
import { Chat } from './Chat';
import { Drawer } from './Drawer';
import { Keys } from './Keys';
import { SystemAlert } from './SystemAlert';
import { TitleBar } from './TitleBar';

/** A stand-in messaging app, with the real Quipsake in its drawer. */
export function Phone() {
  const { chat: chatId, host } = useLive(switches);
  const { presentation, keyboardOverlap } = useSyncExternalStore(
    (onChange) => chatHost.subscribe(onChange),
    () => chatHost.getSnapshot(),
  );
  const isAway = useLive(isChatInFront) && host === 'android';
  const isAlone = host === 'missing' || host === 'container';
  const chat = chatById(chatId);
  const drawer = (isAway && 'away') || (isAlone && 'expanded') || presentation;

  return (
    <div className="phone" data-drawer={drawer}>
      <TitleBar chat={chat} />
      <Chat key={chat.id} chat={chat} />
      <Drawer isCompact={drawer === 'compact'} />
      {keyboardOverlap > 0 && <Keys height={keyboardOverlap} />}
      <SystemAlert />
    </div>
  );
}
