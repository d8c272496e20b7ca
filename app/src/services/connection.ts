import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export function watchConnection(listener: (isOnline: boolean) => void): () => void {
  const report = ({ isConnected }: NetworkState) => listener(isConnected === true);

  // Android reports only changes, so the initial state is read too. Otherwise an app that starts
  // offline would miss the reconnection.
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);

  return () => subscription.remove();
}
