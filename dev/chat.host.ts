import { LocalHost } from '@/test/doubles/local.host';

import { liveValue } from './live.value';
import { chatById } from './sample.chats';
import { flip, switches } from './switches';
import { askAsSystem } from './system.alert';

export const NEWCOMER = 'Riley';

export const chatHost = new LocalHost();
export const stagedCard = liveValue<string | null>(null);
export const isTyping = liveValue(false);
/** On Android the app and the chat take turns on screen. */
export const isChatInFront = liveValue(false);

function followSwitches() {
  const { chat, members, host, keyboard, textScale } = switches.get();
  const sample = chatById(chat);
  const newcomers = members === 'joined' ? [NEWCOMER] : [];
  const isAndroid = host === 'android';
  const isIdentified = !isAndroid && host !== 'unidentified';
  const conversationId = isIdentified ? [sample.id, ...newcomers].join('+') : null;

  const before = chatHost.getSnapshot();
  if (conversationId !== before.conversationId || isAndroid === before.canCollapse) {
    stagedCard.set(null);
    chatHost.update({
      conversationId,
      participantIds: isIdentified
        ? [...sample.members, ...newcomers].map((name) => `${sample.id}/${name}`).sort()
        : [],
      presentation: isAndroid ? 'expanded' : 'compact',
      canCollapse: !isAndroid,
    });
  }
  chatHost.update({
    keyboardOverlap: (isTyping.get() && Number(keyboard)) || 0,
    textScale: Number(textScale) || 1,
  });
  chatHost.inserts =
    (host === 'refuse' && 'refused') || (host === 'silent' && 'unanswered') || 'accepted';
}

chatHost.update({ conversationId: null });
followSwitches();
switches.subscribe(followSwitches);
isTyping.subscribe(followSwitches);

chatHost.onInsert = async (uri) => {
  if (switches.get().host === 'android') {
    const share = {
      title: 'Share image',
      message: 'Choose where it goes.',
      decline: 'Cancel',
      accept: 'Messages',
    };
    if (!(await askAsSystem(share))) return;
    isChatInFront.set(true);
  }
  stagedCard.set(uri);
};

chatHost.onOpenSettings = async () => {
  const settings = {
    title: 'Settings › Quipsake',
    message: 'Allow Contacts and Photos?',
    decline: 'Not Now',
    accept: 'Allow',
  };
  if (!(await askAsSystem(settings))) return;
  flip('contacts', 'granted');
  flip('photos', 'granted');
};
