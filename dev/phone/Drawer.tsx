import { App } from '@/app/App';
import { Signpost } from '@/app/Signpost';

import { chatHost, isTyping } from '../chat.host';
import { useLive } from '../live.value';
import { browserServices, hostlessServices } from '../services';
import { switches } from '../switches';

const KEYBOARD_SLIDE_MS = 250;

const followFocus = () =>
  isTyping.set(document.querySelector('.drawer :is(input, textarea):focus') !== null);

export function Drawer({ isCompact }: { isCompact: boolean }) {
  const { host } = useLive(switches);
  const isHostless = host === 'missing';
  const isContainer = host === 'container';

  return (
    <main
      className="drawer"
      aria-label="Quipsake"
      onFocus={followFocus}
      onBlur={() => setTimeout(followFocus, KEYBOARD_SLIDE_MS)}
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
