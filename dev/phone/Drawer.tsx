import { App } from '@/app/App';
import { Signpost } from '@/app/Signpost';

import { chatHost, isTyping } from '../chat.host';
import { useLive } from '../live.value';
import { browserServices, hostlessServices } from '../services';
import { switches } from '../switches';

const KEYBOARD_SLIDE_MS = 250;

const isInField = () => document.querySelector('.drawer :is(input, textarea):focus') !== null;

/** Waits for the press that took the focus to end, or its button would move out from under it. */
function lowerKeyboard() {
  setTimeout(() => {
    if (document.querySelector('.drawer:active')) lowerKeyboard();
    else isTyping.set(isInField());
  }, KEYBOARD_SLIDE_MS);
}

export function Drawer({ isCompact }: { isCompact: boolean }) {
  const { host } = useLive(switches);
  const isHostless = host === 'missing';
  const isContainer = host === 'container';

  return (
    <main
      className="drawer"
      aria-label="Quipsake"
      onFocus={() => isInField() && isTyping.set(true)}
      onBlur={lowerKeyboard}
    >
      {!isHostless && !isContainer && host !== 'android' && (
        <button
          className="grabber"
          aria-label={isCompact ? 'Expand drawer' : 'Collapse drawer'}
          onClick={() => (isCompact ? chatHost.requestExpand() : chatHost.collapse())}
        />
      )}
      {isContainer ? (
        <Signpost host={chatHost} />
      ) : (
        <App key={String(isHostless)} services={isHostless ? hostlessServices : browserServices} />
      )}
    </main>
  );
}
