import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const isConnected = async () => (await getNetworkStateAsync()).isConnected;

export function onConnection(listener) {
  const subscription = addNetworkStateListener((state) => listener(state.isConnected));
  return () => subscription.remove();
}
