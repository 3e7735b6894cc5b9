import { corner, elevation, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  // Clear of a floating button.
  lane: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: size.bar + space.xxl,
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
    borderRadius: corner.xl,
    backgroundColor: colors.inverse,
  },
  message: { flexShrink: 1 },
}));
