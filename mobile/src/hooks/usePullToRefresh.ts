import { useState } from 'react';

export interface PullToRefresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Tracks only the refetch that the user asked for, so that a background one shows no spinner. */
export function usePullToRefresh(refetch: () => unknown): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  function onRefresh(): void {
    setIsRefreshing(true);
    void Promise.resolve(refetch()).finally(() => setIsRefreshing(false));
  }
  return { isRefreshing, onRefresh };
}
