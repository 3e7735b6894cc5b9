import { corner, elevation, size, space, themedStyles } from '@/design';

export const THUMB = size.dot.md;

export const useStyles = themedStyles(({ colors }) => ({
  slider: { height: size.target, justifyContent: 'center' },
  track: {
    height: space.xs,
    marginHorizontal: space.xs,
    borderRadius: corner.full,
    backgroundColor: colors.well,
  },
  passed: { height: space.xs, borderRadius: corner.full, backgroundColor: colors.accent },
  ramp: { height: space.lg, borderRadius: corner.full, backgroundColor: colors.well },
  thumb: {
    ...elevation.resting,
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderWidth: 3,
    borderColor: colors.handle,
    borderRadius: corner.full,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.outline,
    backgroundColor: colors.accent,
  },
  stop: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: (THUMB - size.target) / 2,
  },
  inFront: { zIndex: 1 },
  chosen: { outlineWidth: 3, outlineColor: colors.accent },
}));
