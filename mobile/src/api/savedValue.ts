import { skipToken, useQuery } from '@tanstack/react-query';

import type { Account } from '@/auth/account';

/** State that exists only on this phone. It is stored as a saved query that is never fetched. */
export interface SavedValue<Value> {
  queryKey: readonly string[];
  defaultValue: Value;
}

export function useSavedValue<Value>({ queryKey, defaultValue }: SavedValue<Value>): Value {
  return useQuery<Value>({ queryKey, queryFn: skipToken }).data ?? defaultValue;
}

export function getSavedValue<Value>(
  { queryClient }: Account,
  { queryKey, defaultValue }: SavedValue<Value>,
): Value {
  return queryClient.getQueryData<Value>(queryKey) ?? defaultValue;
}

export function updateSavedValue<Value>(
  { queryClient }: Account,
  { queryKey, defaultValue }: SavedValue<Value>,
  update: (value: Value) => Value,
): void {
  queryClient.setQueryData<Value>(queryKey, (value) => update(value ?? defaultValue));
}
