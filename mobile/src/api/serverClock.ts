import * as z from 'zod/mini';

import type { AccountStorage } from '@/storage/accountStorage';

/** The phone's clock, corrected by its last known offset from the server's. */
export interface ServerClock {
  getTimeMs(): number;
  synchronize(serverTimeMs: number): void;
}

const STORAGE_NAME = 'clockOffsetMs';
// A smaller difference is indistinguishable from network latency.
const OFFSET_TOLERANCE_MS = 1000;

export async function loadServerClock(storage: AccountStorage): Promise<ServerClock> {
  let offsetMs = (await storage.read(STORAGE_NAME, z.number()).catch(() => 0)) ?? 0;
  return {
    getTimeMs: () => Date.now() + offsetMs,
    synchronize(serverTimeMs) {
      const measuredOffsetMs = serverTimeMs - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) < OFFSET_TOLERANCE_MS) return;
      offsetMs = measuredOffsetMs;
      // The offset is measured again on the next response if this write fails.
      storage.write(STORAGE_NAME, offsetMs).catch(() => undefined);
    },
  };
}
