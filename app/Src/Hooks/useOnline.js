import { useSelector } from 'react-redux';
import { selectOnline } from '../Store/selectors';

export const useOnline = () => useSelector(selectOnline);
