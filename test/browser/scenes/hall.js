import { AWKWARD_QUOTES, LONGEST_NAME, USUAL_QUOTES } from './samples';
import { tapping } from './tapping';

export const hallTours = {
  'first-launch': {
    drawer: ({ app }) => app.open(),
    hall: tapping('Expand drawer'),
    'nothing-to-back-up': tapping('Menu', 'Settings', 'Back up to a file'),
    async 'just-saved'({ app }) {
      await app.tap('Back', 'Back');
      await app.saveQuote('We ride at dawn', 'Sam');
    },
    'drawer-with-one': tapping('Collapse drawer'),
    async 'drawer-with-two'({ app }) {
      await app.saveQuote('My plants and I are on a break', 'Ana');
      await app.tap('Collapse drawer');
    },
    async 'group-changed'({ app }) {
      await app.flip('members', 'joined');
      await app.button('Bring over').waitFor();
    },
  },

  hall: {
    async drawer({ app }) {
      await app.store(USUAL_QUOTES);
      await app.open();
    },
    list: tapping(/^See all/),
    async swiped({ app, studio }) {
      const { y } = await app.row('We ride at dawn').boundingBox();
      await studio.pull({ x: 300, y: y + 30 }, { x: 80, y: y + 30 });
      await app.button('Delete').waitFor();
    },
    'delete-dialog': tapping('Delete'),
    async search({ app }) {
      await app.tap('Cancel');
      await app.field('Search quotes').fill('sa');
    },
    'no-match': ({ app }) => app.field('Search quotes').fill('kayak'),
    menu: tapping('Clear search', 'Menu'),
    async detail({ app }) {
      await app.tap('Close');
      await app.openQuote(/six hours/);
    },
    copied:
      ({ app }) =>
      () =>
        app.tap('Copy citation'),
    'move-sheet': tapping('Move to another hall'),
  },

  awkward: {
    async drawer({ app }) {
      await app.store(AWKWARD_QUOTES);
      await app.open();
    },
    list: tapping(/^See all/),
    emoji: tapping('Collapse drawer', /🫠/),
    'right-to-left': tapping('Collapse drawer', /القهوة/),
    'right-to-left-cards': tapping('Make card'),
    longest: tapping('Collapse drawer', /six hours/),
    'longest-edited': tapping('Edit'),
    'longest-card': tapping('Cancel', 'Make card', 'Bold Bulletin'),
  },

  halls: {
    async list({ app }) {
      await app.store(USUAL_QUOTES);
      await app.store(
        [{ text: 'Who is Wi-Fi and why does he need a password', speakerName: 'Mom' }],
        'family',
      );
      await app.store(AWKWARD_QUOTES, 'roommates');
      await app.open();
      await app.tap('Expand drawer', 'Menu', 'Halls');
    },
    menu: tapping('More for Mom'),
    'bring-over-dialog': tapping('Bring its quotes here'),
    async 'rename-dialog'({ app }) {
      await app.tap('Cancel', 'More for Mom', 'Rename');
      await app.field('Hall name').fill(LONGEST_NAME);
    },
    'delete-dialog': tapping('Rename', `More for ${LONGEST_NAME}`, 'Delete'),
    'new-dialog': tapping('Cancel', 'New hall'),
    visiting: tapping('Cancel', `More for ${LONGEST_NAME}`, 'Open'),
    'saving-to': tapping('Save quote'),
    'saving-to-sheet': tapping(/^Saving to/),
  },

  unreadable: {
    async drawer({ app }) {
      await app.store([{ text: 42 }, ...USUAL_QUOTES]);
      await app.open({ storage: 'fail-read' });
    },
    hall: tapping('Expand drawer'),
    halls: tapping('Menu', 'Halls'),
    templates: tapping('Back', 'Menu', 'Templates'),
    settings: tapping('Back', 'Menu', 'Settings'),
    backup: tapping('Back up to a file'),
    async 'damaged-record'({ app }) {
      await app.flip('storage', '');
      await app.tap('Back', 'Back', 'Retry');
    },
    async 'reaction-failed'({ app }) {
      await app.flip('storage', 'fail-write');
      await app.openQuote('We ride at dawn');
      return () => app.tap('😮 0');
    },
  },
};
