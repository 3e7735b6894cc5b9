import { size, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  area: { flex: 1, overflow: 'hidden' },
  shield: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    margin: -size.target / 2,
  },
}));
