import { Refusal } from '@/rules/failure';
import type { HostBridge, HostSnapshot, InsertOutcome } from '@/services/host.bridge';

function listen<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A messaging app for tests and the dev host. It records calls and can be set to fail. */
export class LocalHost implements HostBridge {
  readonly calls: { method: keyof HostBridge; uri?: string }[] = [];
  inserts: 'accepted' | 'refused' | 'unanswered' = 'accepted';
  localParticipantId = 'local-participant';
  onInsert: (uri: string) => void = () => {};
  onOpenSettings: () => void = () => {};

  private snapshot: HostSnapshot;
  private unheardText: string | null = null;
  private readonly changeListeners = new Set<() => void>();
  private readonly textListeners = new Set<(text: string) => void>();
  private readonly closeListeners = new Set<() => void>();

  constructor(snapshot: Partial<HostSnapshot> = {}) {
    this.snapshot = {
      conversationId: 'chat-a',
      participantIds: [],
      presentation: 'compact',
      canCollapse: true,
      keyboardOverlap: 0,
      textScale: 1,
      ...snapshot,
    };
  }

  update(change: Partial<HostSnapshot>) {
    this.snapshot = { ...this.snapshot, ...change };
    this.changeListeners.forEach((listener) => listener());
  }

  share(text: string) {
    this.unheardText = this.textListeners.size === 0 ? text : null;
    this.textListeners.forEach((listener) => listener(text));
  }

  close() {
    this.closeListeners.forEach((listener) => listener());
  }

  getConversationId() {
    return this.snapshot.conversationId;
  }

  getLocalParticipantId() {
    return this.localParticipantId;
  }

  async insertImage(uri: string, begunIn: string | null): Promise<InsertOutcome> {
    this.calls.push({ method: 'insertImage', uri });
    if (begunIn !== this.snapshot.conversationId)
      throw new Refusal('This card was made in another chat');
    if (this.inserts === 'refused') throw new Error('The host was set to refuse');
    if (this.inserts === 'unanswered') return new Promise(() => {});
    this.onInsert(uri);
    return this.snapshot.canCollapse ? 'staged' : 'shared';
  }

  async requestExpand() {
    this.calls.push({ method: 'requestExpand' });
    if (this.snapshot.presentation === 'compact') this.update({ presentation: 'expanded' });
  }

  collapse() {
    this.calls.push({ method: 'collapse' });
    if (this.snapshot.canCollapse) this.update({ presentation: 'compact' });
  }

  getSnapshot() {
    return this.snapshot;
  }

  subscribe(onChange: () => void) {
    return listen(this.changeListeners, onChange);
  }

  onSharedText(listener: (text: string) => void) {
    const unsubscribe = listen(this.textListeners, listener);
    if (this.unheardText !== null) this.share(this.unheardText);
    return unsubscribe;
  }

  onWillClose(listener: () => void) {
    return listen(this.closeListeners, listener);
  }

  async openSettings() {
    this.calls.push({ method: 'openSettings' });
    this.onOpenSettings();
  }
}
