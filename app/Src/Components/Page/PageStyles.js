import { makeStyles } from '../../Theme';

export default makeStyles(({ dark, colors, tones, space }) => {
  const column = { width: '100%', maxWidth: 640, alignSelf: 'center', padding: space.gutter };
  return {
    page: { flex: 1, backgroundColor: colors.page },
    tinted: { backgroundColor: dark ? colors.page : tones.primary.tint },
    bare: { flex: 1 },
    scrolled: { flexGrow: 1 },
    content: { ...column, flexGrow: 1, gap: space.lg },
    centred: { justifyContent: 'center' },
    footer: { ...column, paddingTop: 0, gap: space.md },
  };
});
