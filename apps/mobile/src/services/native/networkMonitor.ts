import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../types';

export function createNetworkMonitor(): NetworkMonitor {
  // By default, NetInfo polls a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // Without that probe, `isInternetReachable` stays false on iOS. `isConnected` is false for the
    // type "unknown", which Android reports at launch and for a transport such as USB.
    onChange: listener =>
      NetInfo.addEventListener(({ type }) => listener(type !== NetInfoStateType.none)),
  };
}
