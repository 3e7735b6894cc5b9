import { column, corner, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  dock: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  margins: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: corner.md,
  },
}));
