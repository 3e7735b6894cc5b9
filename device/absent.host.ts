import { Refusal } from '@/rules/failure';
import type { HostBridge, HostSnapshot } from '@/services/host.bridge';

const SNAPSHOT: HostSnapshot = {
  conversationId: null,
  participantIds: [],
  presentation: 'expanded',
  canCollapse: false,
  keyboardOverlap: 0,
  textScale: 1,
};

const neverFires = () => () => {};

/** No messaging app at all. Everything works but Send. */
export const absentHost: HostBridge = {
  getConversationId: () => null,
  getLocalParticipantId: () => 'this-device',
  insertImage: () =>
    Promise.reject(new Refusal("There's no chat to send to. Save the card to Photos instead.")),
  requestExpand: () => Promise.resolve(),
  collapse: () => {},
  getSnapshot: () => SNAPSHOT,
  subscribe: neverFires,
  onSharedText: neverFires,
  onWillClose: neverFires,
  openSettings: () => Promise.reject(new Error('There is no host to open Settings')),
};
