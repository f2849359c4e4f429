import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDrafts } from '@/api/drafts/useDrafts';
import { useProfile } from '@/api/profile/useProfile';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { SkeletonRows } from '@/components/SkeletonRows';
import { useDevice } from '@/device/DeviceContext';
import { createDraftContent, type DraftContent, MAX_OPEN_DRAFT_COUNT } from '@/domain/assessment';
import type { StackScreenProps } from '@/navigation/routes';
import { useDraftEdits } from '@/sync/useDraftEdits';

import { AssessmentForm } from './AssessmentForm';

export function AssessmentScreen({
  navigation,
  route,
}: StackScreenProps<'Assessment'>): ReactElement {
  const { t } = useTranslation('assessment');
  const { crypto } = useDevice();
  const profile = useProfile().data;
  const drafts = useDrafts();
  const { saveDraft } = useDraftEdits();
  const savedDraftId = route.params?.draftId;
  const [newDraftId] = useState(() => crypto.createUuid());
  // After the first change the form shows this copy, so a refetch cannot alter a field mid-word.
  const [editedContent, setEditedContent] = useState<DraftContent>();

  const draftId = savedDraftId ?? newDraftId;
  const isAtDraftLimit = !savedDraftId && (drafts.data?.length ?? 0) >= MAX_OPEN_DRAFT_COUNT;
  const initialContent = savedDraftId
    ? drafts.data?.find(({ id }) => id === savedDraftId)
    : profile && !isAtDraftLimit && createDraftContent(profile);
  const content = editedContent ?? initialContent;
  const closeScreen = (): void => navigation.popToTop();

  function saveContent({ subjectLabel, section, answers }: DraftContent): void {
    setEditedContent({ subjectLabel, section, answers });
    saveDraft(draftId, { subjectLabel, section, answers });
    if (!savedDraftId) navigation.setParams({ draftId });
  }

  if (content && profile) {
    return (
      <AssessmentForm
        content={content}
        profile={profile}
        isSaved={Boolean(savedDraftId)}
        onChange={saveContent}
        onClose={closeScreen}
        onSubmit={() => navigation.replace('Generating', { assessmentId: draftId })}
      />
    );
  }

  function renderUnavailableState(): ReactElement {
    if (!drafts.data) {
      return drafts.error ? (
        <ErrorState error={drafts.error} onRetry={drafts.refetch} isRetrying={drafts.isFetching} />
      ) : (
        <SkeletonRows />
      );
    }
    const key = isAtDraftLimit ? 'draftLimit' : 'missing';
    return (
      <EmptyState
        icon="clipboard-text-outline"
        title={t(`${key}.title`, { limit: MAX_OPEN_DRAFT_COUNT })}
        message={t(`${key}.message`)}
        action={{
          label: t('seePlans'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Plans' }),
        }}
      />
    );
  }

  return (
    <Screen margin="form" backIcon="close" onBack={closeScreen}>
      {renderUnavailableState()}
    </Screen>
  );
}
