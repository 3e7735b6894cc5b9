import { space, themedStyles } from '@/design';

/** Below this the screen scrolls instead. */
const LOWEST_STAGE = 160;
/** Past this width for its height, the screen puts the buttons beside the card. */
export const SIDE_BY_SIDE_ASPECT = 1.5;
/** Any narrower, and two buttons in a row have room only for their words. */
export const WIDTH_FOR_ICONS = 375;

/** At the usual text size, two buttons share a row of the narrowest phone. */
export const halfAt = (textScale: number) => ({ flexGrow: 1, flexBasis: 136 * textScale });

export const useStyles = themedStyles(() => ({
  body: { flexGrow: 1 },
  wideBody: { flexDirection: 'row' },
  stage: { flex: 1, minHeight: LOWEST_STAGE },
  // Out of the flow, so that the card takes its size from the stage and never the reverse.
  centered: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  actions: { gap: space.md },
  sideActions: { flex: 1, justifyContent: 'center' },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
}));
