import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';

import type { QueueState } from './editQueue';
import { useSync } from './useSync';

/** Re-renders only when the selected value changes by deep comparison. */
export function useQueueState<Value>(select: (state: QueueState) => Value): Value {
  const { queue } = useSync();
  const lastValue = useRef<Value>(undefined);
  return useSyncExternalStore(queue.subscribe, () => {
    const value = replaceEqualDeep(lastValue.current, select(queue.getState()));
    lastValue.current = value;
    return value;
  });
}
