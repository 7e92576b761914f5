import { makeStyles } from '../../Theme';

export default makeStyles(({ space, radius }) => ({
  pill: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  words: { flexShrink: 1 },
}));
