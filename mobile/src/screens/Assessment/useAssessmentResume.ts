import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import * as z from 'zod/mini';

import { useDrafts } from '@/api/drafts/useDrafts';
import { useAccount } from '@/auth/SessionContext';
import type { StackParams } from '@/navigation/routes';

export const OPEN_DRAFT_STORAGE_NAME = 'openDraftId';

/** Stores which draft is open, and reopens it if the app was closed at that time. */
export function useAssessmentResume(): void {
  const navigation = use(NavigationContainerRefContext);
  const { storage } = useAccount();
  const drafts = useDrafts().data;

  const openDraft = useEffectEvent((draftId: string | null | undefined) => {
    // A reminder that launched the app has already opened another screen.
    if (navigation?.getCurrentRoute()?.name !== 'Home') return;
    if (drafts?.some(({ id }) => id === draftId)) navigation.navigate('Assessment', { draftId });
  });

  useEffect(() => {
    // Neither failure loses an answer: the draft is still offered on Home.
    const ignoreError = (): void => undefined;
    storage.read(OPEN_DRAFT_STORAGE_NAME, z.nullable(z.string())).then(openDraft, ignoreError);

    let storedDraftId: string | null | undefined;
    return navigation?.addListener('state', () => {
      const route = navigation.getRootState()?.routes.find(({ name }) => name === 'Assessment');
      const draftId = (route?.params as StackParams['Assessment'])?.draftId ?? null;
      if (draftId === storedDraftId) return;
      storedDraftId = draftId;
      storage.write(OPEN_DRAFT_STORAGE_NAME, draftId).catch(ignoreError);
    });
  }, [navigation, storage]);
}
