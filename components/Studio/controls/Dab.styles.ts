import { corner, size, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  dab: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corner.full,
  },
  paint: { flex: 1 },
  sm: { width: size.dot.sm, height: size.dot.sm },
  lg: { width: size.dot.lg, height: size.dot.lg },
}));
