import { randomUUID } from 'node:crypto';

import type { Draft, DraftAnswers } from '@/api/generated/schema';
import { DRAFTS_QUERY_KEY } from '@/api/queryKeys';
import { toCalendarDate } from '@/domain/calendarDate';
import { OPEN_DRAFT_STORAGE_NAME } from '@/screens/Assessment/useAssessmentResume';

import { installDraftServer } from './fakes/draftServer';
import type { FakeServices } from './fakeServices';
import { renderApp } from './renderApp';
import { getAccount, signIn } from './session';

/** Launches the app on a phone that was closed at `section` of a complete draft. */
export async function renderOpenDraft(
  services: FakeServices,
  section: number,
  answers: DraftAnswers = {},
) {
  const draft: Draft = {
    id: randomUUID(),
    subjectLabel: '',
    section,
    status: 'draft',
    updatedAt: '2027-01-01T17:00:00Z',
    answers: {
      subjectType: 'self',
      transitionType: 'incarceration',
      releaseStatus: 'released',
      releaseDate: toCalendarDate(new Date()),
      county: 'Wake',
      needs: ['housing'],
      ...answers,
    },
  };
  installDraftServer(services.server, [draft]);
  const { api, queryClient, savedQueries, storage } = getAccount(await signIn(services));
  queryClient.setQueryData(['profile'], (await api.get('/profile')).data);
  queryClient.setQueryData(DRAFTS_QUERY_KEY, { etag: null, body: [draft] });
  await Promise.all([savedQueries.flush(['profile']), savedQueries.flush(DRAFTS_QUERY_KEY)]);
  await storage.write(OPEN_DRAFT_STORAGE_NAME, draft.id);
  await renderApp(services);
  return draft;
}
