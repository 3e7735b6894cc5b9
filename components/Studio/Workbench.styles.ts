import { corner, elevation, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  bench: { flex: 1, overflow: 'hidden', backgroundColor: colors.workbench },
  room: { flex: 1 },
  canvas: { position: 'absolute', pointerEvents: 'none' },
  zoom: {
    ...elevation.resting,
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    borderRadius: corner.full,
    backgroundColor: colors.surface,
  },
  level: { flexDirection: 'row-reverse' },
}));
