import { shallowEqual, useSelector } from 'react-redux';
import { selectLodges, selectSteadyLodge } from '../Store/selectors';

export const useLodges = () => useSelector(selectLodges, shallowEqual);

export const useHasSeveralLodges = () =>
  useSelector(
    (state) => selectLodges(state).filter(({ access }) => access !== 'revoked').length > 1,
  );

export const useLodge = (lodgeId) =>
  useSelector((state) => selectSteadyLodge(state, lodgeId), shallowEqual);
