import { makeStyles } from '../../../../Theme';

export default makeStyles(({ space }) => ({
  month: { paddingTop: space.md },
  monthWithAction: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -space.sm,
  },
}));
