import { column, corner, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  cover: { position: 'absolute', inset: 0 },
  scrim: { backgroundColor: colors.scrim },
  column: { ...column, flex: 1, marginTop: space.sm, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    backgroundColor: colors.surface,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: space.xs,
    marginTop: space.sm,
    borderRadius: corner.full,
    backgroundColor: colors.well,
  },
  content: { paddingBottom: space.lg },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flex: 1, marginVertical: space.sm },
}));
