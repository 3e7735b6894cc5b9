import { corner, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  dab: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corner.full,
  },
  paint: { flex: 1 },
  // Oblong, or a white one would look like a radio button or a checkbox.
  sm: { width: size.dot.md, height: size.dot.sm, borderRadius: space.xs },
  lg: { width: size.dot.lg, height: size.dot.lg },
}));
