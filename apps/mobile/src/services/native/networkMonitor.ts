import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../types';

export function createNetworkMonitor(): NetworkMonitor {
  // By default, NetInfo polls a Google host. Without that probe, `isInternetReachable` stays false
  // on iOS, so only `isConnected` counts.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
