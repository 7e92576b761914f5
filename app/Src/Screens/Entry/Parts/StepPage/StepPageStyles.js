import { makeStyles } from '../../../../Theme';

export default makeStyles(({ space }) => ({
  head: { alignItems: 'center', gap: space.md },
  headAtTop: { paddingTop: space.lg },
}));
