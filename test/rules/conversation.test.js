import * as fc from 'fast-check';

import { identifyConversation } from '@/rules/conversation';

const SEED = { seed: 6 };
const [ME, ...PEOPLE] = fc.sample(fc.noBias(fc.uuid()), { ...SEED, numRuns: 5 });
const members = fc.shuffledSubarray(PEOPLE, { minLength: 1 });
const idOf = (remoteIds) => identifyConversation(ME, remoteIds).conversationId;

test('two chats share an id exactly when they have the same members, in any order', () => {
  const property = fc.property(members, members, (a, b) => {
    const haveSameMembers = a.length === b.length && a.every((id) => b.includes(id));
    expect(idOf(a) === idOf(b)).toBe(haveSameMembers);
  });
  fc.assert(property, { ...SEED, numRuns: 500 });
});

test('a member listed twice, or the local one among the others, changes nothing', () => {
  expect(identifyConversation('me', ['sam', 'me', 'ana', 'sam'])).toEqual({
    conversationId: 'ana+me+sam',
    participantIds: ['ana', 'sam'],
  });
});

test('the local id alone identifies no chat', () => {
  expect([idOf([]), idOf([ME])]).toEqual([null, null]);
});
