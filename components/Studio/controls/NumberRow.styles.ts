import { size, space, themedStyles } from '@/design';

/** Of the field, in ems: a sign and four digits. */
export const FIELD_EMS = 3;

export const useStyles = themedStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: space.sm },
  track: { flex: 1 },
  label: {
    position: 'absolute',
    bottom: (size.target + size.dot.md) / 2,
    left: space.xs,
    pointerEvents: 'none',
  },
  number: { textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
