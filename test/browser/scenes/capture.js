import { LONGEST_NAME, LONGEST_TEXT, PASTED_LIST, SANDWICH, USUAL_QUOTES } from './samples';
import { tapping } from './tapping';

export const captureTours = {
  capture: {
    async empty({ app }) {
      await app.store(USUAL_QUOTES);
      await app.open();
      await app.tap('Save quote');
    },
    suggestions: ({ app }) => app.fillQuote(SANDWICH, 'Jor'),
    calendar: tapping(/Jordan Lee/, /^Date/),
    'calendar-years': tapping(/^\w+ \d{4}/),
    'discard-dialog': tapping('Close', 'Cancel'),
    unfinished: tapping('Keep editing', 'Collapse drawer'),
    async resumed({ app, page }) {
      await page.reload();
      await app.tap(/^Continue/);
    },
    async 'save-failed'({ app }) {
      await app.flip('storage', 'fail-write');
      await app.tap('Save');
    },
    async 'too-long'({ app }) {
      await app.flip('storage', '');
      await app.tap('Save', 'Save quote');
      await app.fillQuote(`${LONGEST_TEXT}!`, `${LONGEST_NAME}!`);
    },
    repeated: ({ app }) => app.fillQuote(SANDWICH, 'Jordan Lee'),
  },

  paste: {
    async citation({ app }) {
      await app.open({ contacts: 'denied' });
      await app.copy('"We ride at dawn" — Sam, Mar 5, 2024');
      await app.tap('Save quote', 'Paste');
    },
    'contacts-denied': ({ app }) => app.field('Speaker').click(),
    'add-many': tapping('Cancel', 'Discard', 'Menu', 'Add many'),
    async review({ app }) {
      await app.copy(PASTED_LIST);
      await app.tap('Paste');
    },
    'review-row': ({ app }) => app.row('Never again').getByRole('button').click(),
    async 'adding-failed'({ app }) {
      await app.flip('storage', 'fail-write');
      await app.tap('Done', /^Add \d/);
    },
  },

  android: {
    async 'replace-dialog'({ app, page }) {
      await app.open({ host: 'android' });
      for (const message of ['We ride at dawn', 'it’s brunch, Sam']) {
        await app.button('Open chat', page).click();
        await app.button(message, page).click();
        await app.field('Quote').or(app.dialog).waitFor();
      }
    },
  },
};
