import type { Draft } from '@/api/generated/schema';

import type { createFakeServer } from './server';

/** Serves GET /drafts and PUT /drafts/:id. The result is the server's mutable state. */
export function installDraftServer(
  server: ReturnType<typeof createFakeServer>,
  initialDrafts: Draft[] = [],
) {
  const drafts = new Map(initialDrafts.map((draft) => [draft.id, draft]));
  server.handle('GET /drafts', () => [...drafts.values()]);
  server.handle('PUT /drafts/:id', ({ params, body }) => {
    const draft = { ...body, id: params.id, status: 'draft' };
    drafts.set(draft.id, draft);
    return draft;
  });
  return drafts;
}
