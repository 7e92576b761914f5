import { isConnected, onConnection } from '../Device/network';
import { selectOnline } from '../Store/selectors';
import { connectionChanged } from '../Store/sessions';
import { store } from '../Store/store';

export const isOnline = () => selectOnline(store.getState());

/** Asks the phone afresh, since a suspended app hears of no change. */
export async function checkConnection() {
  store.dispatch(connectionChanged(await isConnected()));
  return isOnline();
}

export const watchConnection = (onReconnect) =>
  onConnection((online) => {
    const wasOnline = isOnline();
    store.dispatch(connectionChanged(online));
    if (online && !wasOnline) onReconnect();
  });
