export type Unsubscribe = () => void;

export interface HostSnapshot {
  /** Null when the host cannot say which chat this is. */
  conversationId: string | null;
  /** The other people in the chat, sorted. The local id is left out: it is the same in every chat. */
  participantIds: readonly string[];
  presentation: 'compact' | 'expanded';
  canCollapse: boolean;
  /** Points of the app's own view that the keyboard covers, from its bottom edge. */
  keyboardOverlap: number;
  /** The reader's text size, 1 being the system default. */
  textScale: number;
}

/** `shared` means a share sheet opened, which never says what became of the card. */
export type InsertOutcome = 'staged' | 'shared';

/** The messaging app that Quipsake runs inside. */
export interface HostBridge {
  getConversationId(): string | null;
  getLocalParticipantId(): string;
  /** Rejects when the host refuses, or when `begunIn` is no longer the open conversation. */
  insertImage(uri: string, begunIn: string | null): Promise<InsertOutcome>;
  /** Resolves once expanded, and at once if it already is. Never rejects. */
  requestExpand(): Promise<void>;
  collapse(): void;

  /** The same object until something in it changes. */
  getSnapshot(): HostSnapshot;
  subscribe(onChange: () => void): Unsubscribe;
  /** Text shared while nobody listened goes to the next listener, once. */
  onSharedText(listener: (text: string) => void): Unsubscribe;
  /** The process may be ended at any moment after this. */
  onWillClose(listener: () => void): Unsubscribe;
  openSettings(): Promise<void>;
}
