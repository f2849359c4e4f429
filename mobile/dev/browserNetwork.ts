import type { Network } from '@/device/network';

export const browserNetwork: Network = {
  subscribe(listener) {
    const notify = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', notify, { signal: controller.signal });
    window.addEventListener('offline', notify, { signal: controller.signal });
    notify();
    return () => controller.abort();
  },
};
