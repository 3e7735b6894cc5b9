import { useState } from 'react';

import { chatHost, isChatInFront, NEWCOMER } from '../chat.host';
import { useLive } from '../live.value';
import type { SampleChat } from '../sample.chats';
import { switches } from '../switches';
import { Compose } from './Compose';

export function Chat({ chat }: { chat: SampleChat }) {
  const { host, members } = useLive(switches);
  const [messages, setMessages] = useState(chat.messages);
  const [copiedIndex, setCopiedIndex] = useState<number>();
  const isAndroid = host === 'android';

  async function take(text: string, index: number) {
    if (isAndroid) {
      isChatInFront.set(false);
      chatHost.share(text);
    } else {
      await navigator.clipboard.writeText(text);
      setCopiedIndex(index);
    }
  }

  return (
    <section className="chat" aria-label="Messages">
      <div className="transcript">
        <ol>
          <li className="aside">
            Tap a message to {isAndroid ? 'share it to Quipsake' : 'copy it'}
          </li>
          {messages.map(({ from, text, imageUri }, index) => (
            <li key={index} className={from ? 'theirs' : 'mine'}>
              {from && <small>{from}</small>}
              {imageUri && <img src={imageUri} alt="Sent card" />}
              {text && (
                <button dir="auto" onClick={() => take(text, index)}>
                  {text}
                </button>
              )}
              {index === copiedIndex && <small role="status">On the clipboard</small>}
            </li>
          ))}
          {members === 'joined' && <li className="aside">{NEWCOMER} joined the conversation</li>}
        </ol>
      </div>
      <Compose onSend={(message) => setMessages([...messages, message])} />
    </section>
  );
}
