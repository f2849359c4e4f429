import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const nativeNetwork: Network = {
  subscribe(listener) {
    // The default reachability check polls a Google host. A failed API request tells us the same.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // isConnected is null until the platform has answered.
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS does not report a change that happened while the app was suspended.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  },
};
