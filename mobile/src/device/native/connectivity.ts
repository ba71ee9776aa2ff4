import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from '../Device';

// By default NetInfo polls a Google URL: an outside service, and unreachable in China.
// The HTTP client tracks whether the backend is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
  // isConnected is null while unknown, which must not show the offline banner.
  return NetInfo.addEventListener(state => listener(state.isConnected !== false));
}
