import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export function watchConnection(listener: (isOnline: boolean) => void): () => void {
  const report = ({ isConnected }: NetworkState) => listener(isConnected === true);

  // Android reports only changes. After a start offline, the signal would never count as back.
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);

  return () => subscription.remove();
}
