import { useDispatch, useSelector } from 'react-redux';
import { pageTurned } from '../../Store/reading';
import { useCurrentLodge } from '../useCurrentLodge';

/** A new version may be shorter than the one in which he stopped, hence `pageCount`. */
export function useLastPage(itemId, pageCount = Infinity) {
  const { lodgeId } = useCurrentLodge();
  const dispatch = useDispatch();
  const lastPage = useSelector(({ reading }) => reading.lastPages[lodgeId]?.[itemId] ?? 1);
  return [Math.min(lastPage, pageCount), (page) => dispatch(pageTurned({ lodgeId, itemId, page }))];
}
