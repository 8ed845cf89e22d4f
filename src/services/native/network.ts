import NetInfo from '@react-native-community/netinfo';

export function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  // The default probe contacts a Google host. Our own requests show whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
