import { makeStyles } from '../../../../Theme';

export default makeStyles(({ colors, radius }) => ({
  paper: {
    alignSelf: 'center',
    aspectRatio: 1,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
  ink: { position: 'absolute', backgroundColor: colors.ink },
}));
