import { LONGEST_NAME, MOST_TEMPLATES, storedTemplates, USUAL_QUOTES } from './samples';
import { tapping } from './tapping';

async function openPicker(app, quote, templateNames, switches) {
  await app.store(USUAL_QUOTES);
  await app.storeRecords(storedTemplates(templateNames));
  await app.open(switches);
  await app.tap(quote, 'Make card');
}

export const cardTours = {
  cards: {
    picker: ({ app }) =>
      openPicker(app, /We ride/, ['Sunset'], { photos: 'denied', host: 'refuse' }),
    preview: tapping('Broadcast'),
    async refused({ app }) {
      await app.tap('Send');
      await app.drawer.getByRole('alert').waitFor();
    },
    async 'photos-denied'({ app }) {
      await app.tap('Save to Photos');
      await app.button('Open Settings').waitFor();
    },
    async saved({ app }) {
      await app.flip('photos', 'granted');
      return async () => {
        await app.tap('Save to Photos');
        await app.text(/^Saved$/).waitFor();
      };
    },
  },

  templates: {
    async manager({ app }) {
      await openPicker(app, /Soup/, [LONGEST_NAME]);
      await app.tap('Manage');
    },
    menu: tapping(LONGEST_NAME),
    'rename-dialog': tapping('Rename'),
    'delete-dialog': tapping('Cancel', LONGEST_NAME, 'Delete'),
    'built-ins-only': tapping('Delete'),
  },

  'most-templates': {
    picker: ({ app }) => openPicker(app, /Soup/, MOST_TEMPLATES),
    'no-room': tapping('New template'),
  },

  'studio-text': {
    async selected({ app }) {
      await openPicker(app, /Soup/, ['Sunset']);
      await app.tap('Sunset', 'Edit template');
    },
    add: tapping('Text'),
    async layers({ app, studio }) {
      await app.tap('Layers');
      await studio.choose(/^Quote/);
    },
    font: tapping('Layers', /^Font/),
    size: tapping(/^Size/),
    color: tapping('Color'),
    mixer: tapping('Custom color'),
    alignment: tapping(/^Alignment/),
    lines: tapping(/^Maximum/),
    style: tapping('Style'),
    arrange: tapping('Arrange'),
    async words({ app }) {
      await app.tap('Done', 'Text', 'Custom');
      await app.drawer.getByRole('textbox').click();
    },
    locked: ({ studio }) => studio.tapCard([30, 1300]),
    'nothing-selected': ({ studio }) => studio.tapCard([540, -150]),
  },

  'studio-shapes': {
    async add({ app }) {
      await openPicker(app, /Soup/, ['Sunset']);
      await app.tap('Sunset', 'Edit template', 'Shape');
    },
    fill: tapping('Line', 'Fill'),
    gradient: ({ studio }) => studio.choose('Gradient'),
    angle: tapping(/^Angle/),
    thickness: tapping('Thickness'),
    corners: tapping('Corners'),
    opacity: tapping('Opacity'),
    'erase-without-photo': tapping('Done', 'Erase'),
    photo: async ({ studio }) => studio.pick(await studio.makeImage(['#0E7490', '#155E75'])),
    fit: tapping(/^Fit/),
    erase: tapping('Done', 'Erase'),
    'discard-dialog': tapping('Cancel'),
    'save-dialog': tapping('Keep editing', 'Save'),
    async 'save-failed'({ app }) {
      await app.flip('storage', 'fail-write');
      await app.tap('Save');
    },
    async 'other-work'({ app }) {
      await app.open();
      await app.tap(/Soup/, 'Make card', 'New template');
    },
  },
};
