import { makeStyles } from '../../../Theme';

export default makeStyles(({ colors, space }) => ({
  ground: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    padding: space.gutter,
    gap: space.xl,
  },
  greeting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
  rule: { width: 48, height: 2, backgroundColor: colors.accent },
  sentence: { maxWidth: 300 },
}));
