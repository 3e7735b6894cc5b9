import { corner, space, themedStyles } from '@/design';

/** Any narrower, and the action drops to a line of its own. */
export const NARROWEST_MESSAGE = 200;

export const useStyles = themedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: corner.md,
  },
  note: { borderColor: colors.bubbleBorder, backgroundColor: colors.bubble },
  failure: { borderColor: colors.danger, backgroundColor: colors.surface },
  // With `flexShrink` too, a phone would squeeze the message and never wrap.
  message: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
}));
