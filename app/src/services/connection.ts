import { addNetworkStateListener } from 'expo-network';

export function watchConnection(listener: (isOnline: boolean) => void): () => void {
  const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));

  return () => subscription.remove();
}
