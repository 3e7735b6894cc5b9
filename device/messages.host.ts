import { SETTINGS_LINK } from '@/constants/links';
import type { DrawerState, MessagesHostModule } from '@/modules/messages-host';
import { identifyConversation } from '@/rules/conversation';
import { Refusal } from '@/rules/failure';
import type { HostBridge, HostSnapshot } from '@/services/host.bridge';

import { trackSnapshot } from './host.snapshot';

const DEFAULT_BODY_FONT_SIZE = 17;
const LONGEST_TRANSITION_MS = 1500;

function snapshotOf(state: DrawerState): HostSnapshot {
  const covered = Math.round(state.keyboardGuideHeight);
  return {
    ...identifyConversation(state.localId, state.remoteIds),
    presentation: state.isExpanded ? 'expanded' : 'compact',
    canCollapse: true,
    keyboardOverlap: covered > Math.ceil(state.bottomInset) ? covered : 0,
    textScale: state.bodyFontSize / DEFAULT_BODY_FONT_SIZE,
  };
}

// These calls fail only once the drawer has closed, when there is nothing left to show or resize.
const whileOpen = (call: Promise<void>) => void call.catch(() => {});

/** The drawer of Messages on iPhone and iPad. */
export function createMessagesHost(messages: MessagesHostModule): HostBridge {
  const { getSnapshot, subscribe, update } = trackSnapshot(snapshotOf(messages.getState()));

  function refresh() {
    update(snapshotOf(messages.getState()));
    requestAnimationFrame(() => whileOpen(messages.reveal()));
  }
  messages.addListener('onChange', refresh);
  refresh();

  return {
    getSnapshot,
    subscribe,
    getConversationId: () => getSnapshot().conversationId,
    getLocalParticipantId: () => messages.getState().localId,

    async insertImage(uri, begunIn) {
      // Read afresh: the event for a change of chat may still be on its way.
      if (begunIn !== snapshotOf(messages.getState()).conversationId) {
        throw new Refusal('This card was made in another chat');
      }
      await messages.insertAttachment(uri).catch((cause: unknown) => {
        throw new Refusal("Messages didn't take the card, try again", { cause });
      });
      return 'staged';
    },

    async requestExpand() {
      const isExpanded = () => getSnapshot().presentation === 'expanded';
      if (isExpanded()) return;
      await new Promise<void>((resolve) => {
        const timer = setTimeout(finish, LONGEST_TRANSITION_MS);
        const unsubscribe = subscribe(() => isExpanded() && finish());
        function finish() {
          clearTimeout(timer);
          unsubscribe();
          resolve();
        }
        whileOpen(messages.setExpanded(true));
      });
    },

    collapse: () => whileOpen(messages.setExpanded(false)),

    // Messages hands an extension no message text.
    onSharedText: () => () => {},

    onWillClose(listener) {
      const subscription = messages.addListener('onResign', () => listener());
      return () => subscription.remove();
    },

    async openSettings() {
      const didOpen = await messages.openContainer(SETTINGS_LINK);
      if (!didOpen) throw new Refusal('Open the Settings app and look for Quipsake');
    },
  };
}
