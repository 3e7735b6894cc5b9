import { isChatInFront } from '../chat.host';
import { useLive } from '../live.value';
import type { SampleChat } from '../sample.chats';
import { switches } from '../switches';
import { SwitchMenu } from './SwitchMenu';

export function TitleBar({ chat }: { chat: SampleChat }) {
  const { host } = useLive(switches);
  const isInChat = useLive(isChatInFront);
  return (
    <header className="title-bar">
      <span className="faces" aria-hidden>
        {chat.members.map((name) => (
          <span key={name}>{name[0]}</span>
        ))}
      </span>
      <h1>{chat.name}</h1>
      {host === 'android' && (
        <button onClick={() => isChatInFront.set(!isInChat)}>
          {isInChat ? 'Open app' : 'Open chat'}
        </button>
      )}
      <SwitchMenu />
    </header>
  );
}
