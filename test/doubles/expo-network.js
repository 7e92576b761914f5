import { hardware } from '#test/app/support/hardware';

function networkState() {
  const { online } = hardware.network;
  return { type: online ? 'WIFI' : 'NONE', isConnected: online, isInternetReachable: online };
}

export const getNetworkStateAsync = async () => networkState();

export const addNetworkStateListener = (listener) =>
  hardware.on('network', () => listener(networkState()));
