import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  sections: { gap: space.xl },
  switchRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
}));
