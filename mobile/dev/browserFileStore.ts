import type { FileStore } from '@/device/fileStore';

const openCache = () => caches.open('files');

/** Backed by the Cache API, because localStorage is too small for photos. */
export const browserFileStore: FileStore = {
  getItem: async (key) => (await (await openCache()).match(`/${key}`))?.text() ?? null,
  setItem: async (key, value) => (await openCache()).put(`/${key}`, new Response(value)),
  removeItem: async (key) => void (await (await openCache()).delete(`/${key}`)),
  getAllKeys: async () =>
    (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
};
