import { shallowEqual, useSelector } from 'react-redux';
import { selectLodge, selectLodges } from '../Store/selectors';

export const useLodges = () => useSelector(selectLodges, shallowEqual);

export const useLodge = (lodgeId) => useSelector((state) => selectLodge(state, lodgeId));
