import { size, space, themedStyles } from '@/design';

/** The few layouts that every panel is made of. */
export const useStyles = themedStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: size.target },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  fill: { flex: 1 },
  stretch: { flexGrow: 1 },
}));
