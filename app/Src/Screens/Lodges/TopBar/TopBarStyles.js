import { makeStyles } from '../../../Theme';

export default makeStyles(({ tones, space, radius, shadow, touch }) => ({
  bar: {
    zIndex: 1,
    gap: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.md,
    paddingHorizontal: space.gutter,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    ...shadow.low,
  },
  lodge: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touch },
  words: { flexShrink: 1 },
  trouble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: tones.warning.tint,
  },
}));
