import type { DraftAnswers } from '@/api/generated/schema';
import { DRAFTS_QUERY_KEY, PROFILE_QUERY_KEY } from '@/api/queryKeys';
import { OPEN_DRAFT_STORAGE_NAME } from '@/screens/Assessment/useAssessmentResume';

import { installDraftServer } from './fakes/draftServer';
import type { FakeServices } from './fakeServices';
import { createDraft } from './fixtures/drafts';
import { renderApp } from './renderApp';
import { getAccount, signIn } from './session';

/** Launches the app on a phone that was closed at `section` of a complete draft. */
export async function renderOpenDraft(
  services: FakeServices,
  section: number,
  answers: DraftAnswers = {},
) {
  const draft = createDraft(section, answers);
  installDraftServer(services.server, [draft]);
  const { api, queryClient, savedQueries, storage } = getAccount(await signIn(services));
  queryClient.setQueryData(PROFILE_QUERY_KEY, (await api.get('/profile')).data);
  queryClient.setQueryData(DRAFTS_QUERY_KEY, { etag: null, body: [draft] });
  await Promise.all([savedQueries.flush(PROFILE_QUERY_KEY), savedQueries.flush(DRAFTS_QUERY_KEY)]);
  await storage.write(OPEN_DRAFT_STORAGE_NAME, draft.id);
  await renderApp(services);
  return draft;
}
