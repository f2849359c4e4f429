import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const nativeNetwork: Network = {
  subscribe(listener) {
    // The default reachability check polls a Google host. A failed API request tells us the same.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // isConnected is null until the platform has answered.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
