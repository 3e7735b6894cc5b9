import { readFileSync } from 'node:fs';

import { USUAL_QUOTES } from './samples';
import { tapping } from './tapping';

export const settingsTours = {
  settings: {
    async list({ app }) {
      await app.store(USUAL_QUOTES);
      await app.open();
      await app.tap('Expand drawer', 'Menu', 'Settings');
    },
    privacy: tapping('Privacy'),
    licenses: tapping('Back', 'Font licenses'),
    backup: tapping('Back', 'Back up to a file'),
    async 'backup-saved'({ app }) {
      await app.tap('Save backup');
      await app.button('Done').waitFor();
    },
    restore: tapping('Done', 'Restore from a file'),
    'restore-refused': ({ app }) => app.chooseBackup(Buffer.from('Soup, bread, a sandwich')),
    async 'restore-offer'({ app }) {
      await app.chooseBackup(readFileSync('test/storage/backup/format-1.zip'));
      await app.button('Restore').waitFor();
    },
    async 'restore-failed'({ app }) {
      await app.flip('storage', 'fail-write');
      await app.tap('Restore');
      await app.drawer.getByRole('alert').waitFor();
    },
    async restoring({ app }) {
      await app.flip('storage', '');
      await app.stallReading(5);
      await app.tap('Restore');
    },
    async restored({ app }) {
      await app.resumeReading();
      await app.button('See halls').waitFor();
    },
  },

  container: {
    signpost: ({ app }) => app.open({ host: 'container' }),
  },
};
