import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

export function createNativeConnectivity(): Connectivity {
  // The default reachability probe polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so the request itself decides.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
