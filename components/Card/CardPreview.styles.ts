import { space, themedStyles } from '@/design';

/** Below this the screen scrolls instead. */
const LOWEST_STAGE = 160;

export const useStyles = themedStyles(() => ({
  body: { flexGrow: 1 },
  stage: { flexGrow: 1, minHeight: LOWEST_STAGE },
  // Out of the flow, so that the card takes its size from the stage and never the reverse.
  centered: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  actions: { gap: space.md },
}));
