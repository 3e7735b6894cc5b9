import { corner, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  pad: { flex: 1, alignSelf: 'stretch', marginVertical: space.xs, marginRight: space.lg },
  layer: { position: 'absolute', inset: 0, borderRadius: corner.md },
}));
