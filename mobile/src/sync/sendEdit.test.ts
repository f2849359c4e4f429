import { FakeResponse } from '@test/fakes/server';
import { advanceTime, installSyncLifecycle, startSync } from '@test/syncSetup';

import { DRAFTS_QUERY_KEY, PROFILE_QUERY_KEY } from '@/api/queryKeys';
import type { Edit } from '@/domain/edits';

installSyncLifecycle();

test('a profile edit reaches the server and the saved copy', async () => {
  const phone = await startSync([]);
  phone.queue.enqueue({ type: 'profile', changes: { county: 'Tyrrell' } });
  await advanceTime();

  await phone.restart();

  const profile = phone.account.queryClient.getQueryData(PROFILE_QUERY_KEY);
  expect(profile).toMatchObject({ county: 'Tyrrell' });
});

describe('a draft', () => {
  const content = { section: 3, answers: { county: 'Wake' } } as const;
  const draftSave: Edit = { type: 'draftSave', draftId: 'draft', content };

  test('is sent within a second and enters the saved list', async () => {
    const { account, queue, server } = await startSync([]);
    server.handle('PUT /drafts/:id', ({ params, body }) => ({ id: params.id, ...body }));

    queue.enqueue(draftSave);
    await advanceTime(1000);

    const drafts = account.queryClient.getQueryData(DRAFTS_QUERY_KEY);
    expect(drafts).toMatchObject({ body: [{ id: 'draft', ...content }] });
  });

  test('is sent within a second although the user keeps changing it', async () => {
    const { queue, server } = await startSync([]);
    server.handle('PUT /drafts/:id', ({ params, body }) => ({ id: params.id, ...body }));

    queue.enqueue(draftSave);
    await advanceTime(500);
    queue.enqueue(draftSave);
    await advanceTime(500);

    expect(server.getRequests('PUT /drafts')).toHaveLength(1);
  });

  test('is never sent if it is deleted first', async () => {
    const { queue, server } = await startSync([]);
    server.handle('DELETE /drafts/:id', () => new FakeResponse(204));

    queue.enqueue(draftSave);
    queue.enqueue({ type: 'draftDelete', draftId: 'draft' });
    await advanceTime(1000);

    expect(server.getRequests('PUT')).toEqual([]);
    expect(server.getRequests('DELETE /drafts/draft')).toHaveLength(1);
  });
});
