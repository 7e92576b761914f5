import { makeStyles } from '../../../Theme';

export default makeStyles(({ tones, space, radius, shadow, touch }) => ({
  bar: {
    zIndex: 1,
    gap: space.md,
    paddingTop: space.sm,
    paddingBottom: space.lg,
    paddingHorizontal: space.gutter,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    ...shadow.low,
  },
  words: { flex: 1 },
  others: { alignItems: 'center' },
  trouble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: tones.warning.tint,
  },
  brief: { minHeight: touch, paddingVertical: 0 },
}));
