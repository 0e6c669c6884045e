import NetInfo from '@react-native-community/netinfo';
import type {NetworkStatus} from '../NetworkStatus';

export function createNetworkStatus(): NetworkStatus {
  // On iOS the reachability check would poll a third party's server.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while unknown; a request should then be attempted.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
