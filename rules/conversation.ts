/**
 * Messages gives no id for a chat, so its set of members stands for it. The local member is in
 * every chat, so with nobody else (a draft with no recipient) the chat is unidentified.
 */
export function identifyConversation(localId: string, remoteIds: readonly string[]) {
  const participantIds = [...new Set(remoteIds)].filter((id) => id !== localId).sort();
  const conversationId =
    participantIds.length > 0 ? [localId, ...participantIds].sort().join('+') : null;
  return { conversationId, participantIds };
}
