import { corner, elevation, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  // Under the top bar: every main action is in that bar or at the bottom.
  lane: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    top: size.bar + space.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...elevation.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.secondary,
    borderRadius: corner.xl,
    backgroundColor: colors.inverse,
  },
  message: { flexShrink: 1 },
}));
