import { useRef } from 'react';

import { useDevice } from '@/device/DeviceContext';

import type { Plan } from '../generated/schema';
import { type PlanMutation, usePlanMutation } from './usePlanMutation';

/** Posts a new row. A repeat of a failed request reuses its id, and so adds no duplicate. */
export function useCreateMutation<Fields extends object>(path: string): PlanMutation<Fields> {
  const { crypto } = useDevice();
  const unconfirmedRequest = useRef<{ key: string; id: string }>(null);
  return usePlanMutation(async (api, fields) => {
    const key = JSON.stringify([path, fields]);
    if (unconfirmedRequest.current?.key !== key) {
      unconfirmedRequest.current = { key, id: crypto.createUuid() };
    }
    const response = await api.post<Plan>(path, { ...fields, id: unconfirmedRequest.current.id });
    unconfirmedRequest.current = null;
    return response;
  });
}
