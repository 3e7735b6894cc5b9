import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  section: { gap: space.sm },
  // The action's touch target takes up the space above and below the label.
  raised: { marginTop: -space.md },
  actionLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -space.sm,
  },
}));
