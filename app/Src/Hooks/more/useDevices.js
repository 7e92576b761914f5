import {
  listDevices,
  removeDevice,
  signOutDevice,
  signOutOtherDevices,
} from '../../Services/session/devices';
import { useCurrentLodge } from '../useCurrentLodge';
import { useLiveList } from './useLiveList';

const WIPE_CHECK_INTERVAL = 10_000;

const whileAwaitingWipe = ({ state }) =>
  state.data?.some(({ status }) => status === 'awaitingWipe') ? WIPE_CHECK_INTERVAL : false;

export function useDevices() {
  const { lodgeId } = useCurrentLodge();
  const list = useLiveList('devices', listDevices, { refetchInterval: whileAwaitingWipe });

  async function thenReload(change) {
    const outcome = await change;
    list.reload();
    return outcome;
  }

  return {
    list,
    signOut: (device, password) => thenReload(signOutDevice(lodgeId, device.id, password)),
    signOutOthers: (password) => thenReload(signOutOtherDevices(lodgeId, password)),
    remove: (device, password) => thenReload(removeDevice(lodgeId, device.id, password)),
  };
}
