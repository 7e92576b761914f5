import { makeStyles } from '../../Theme';

export default makeStyles(({ colors, space, radius }) => ({
  ground: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: space.gutter },
  lead: { gap: space.md },
  aboveRows: { paddingBottom: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
}));
