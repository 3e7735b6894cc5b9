import { corner, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  group: { flexDirection: 'row', alignItems: 'center' },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: size.pill,
    borderRadius: corner.full,
    backgroundColor: colors.well,
  },
  target: { height: size.target, justifyContent: 'center' },
  // On a phone, unlike in a browser, this widens the group itself to all the room it is offered.
  spread: { flexGrow: 1 },
  face: {
    height: size.pill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: corner.full,
  },
  snug: { paddingHorizontal: space.xs },
  chosen: { backgroundColor: colors.accent },
}));
