import { useState } from 'react';

import { stagedCard } from '../chat.host';
import { useLive } from '../live.value';
import type { SampleMessage } from '../sample.chats';

export function Compose({ onSend }: { onSend(message: SampleMessage): void }) {
  const imageUri = useLive(stagedCard) ?? undefined;
  const [text, setText] = useState('');
  const hasContent = Boolean(imageUri ?? text.trim());

  function send() {
    if (hasContent) onSend({ text: text.trim(), imageUri });
    setText('');
    stagedCard.set(null);
  }

  return (
    <form className="compose" action={send}>
      {imageUri && (
        <div className="attachment">
          <img src={imageUri} alt="Card attachment" />
          <button type="button" aria-label="Remove attachment" onClick={() => stagedCard.set(null)}>
            ×
          </button>
        </div>
      )}
      <input
        aria-label="Message"
        placeholder="Message"
        value={text}
        onChange={({ target }) => setText(target.value)}
      />
      {hasContent && (
        <button className="send" aria-label="Send message">
          ↑
        </button>
      )}
    </form>
  );
}
