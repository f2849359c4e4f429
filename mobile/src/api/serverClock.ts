import * as z from 'zod/mini';

import type { AccountStorage } from '@/storage/accountStorage';

/** The phone's clock, corrected by its last known offset from the server's. */
export interface ServerClock {
  /** Always later than the last response, so that an edit wins over what the phone has seen. */
  getTimeMs(): number;
  synchronize(serverTimeMs: number): void;
}

const STORAGE_NAME = 'serverClock';

const readingSchema = z.object({ serverTimeMs: z.number(), offsetMs: z.number() });

export async function loadServerClock(storage: AccountStorage): Promise<ServerClock> {
  const storedReading = await storage.read(STORAGE_NAME, readingSchema).catch(() => undefined);
  let reading = storedReading ?? { serverTimeMs: 0, offsetMs: 0 };
  return {
    getTimeMs: () => Math.max(Date.now() + reading.offsetMs, reading.serverTimeMs + 1),
    synchronize(serverTimeMs) {
      // A response that was overtaken by a later one carries an outdated time.
      if (serverTimeMs < reading.serverTimeMs) return;
      reading = { serverTimeMs, offsetMs: serverTimeMs - Date.now() };
      // The offset is measured again on the next response if this write fails.
      storage.write(STORAGE_NAME, reading).catch(() => undefined);
    },
  };
}
