import { lodgeChosen } from '../../Store/lodges';
import { store } from '../../Store/store';

export function switchLodge(lodgeId) {
  store.dispatch(lodgeChosen(lodgeId));
}
