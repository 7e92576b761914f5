import { shallowEqual, useSelector } from 'react-redux';
import { selectCurrentLodge } from '../Store/selectors';

export const useCurrentLodge = () => useSelector(selectCurrentLodge, shallowEqual);
