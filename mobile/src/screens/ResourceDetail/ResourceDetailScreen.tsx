import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFound } from '@/api/errors';
import { useResource } from '@/api/resources/useResource';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { SkeletonRows } from '@/components/SkeletonRows';
import { getDestination } from '@/domain/resources';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { StackScreenProps } from '@/navigation/routes';

import { AddToPlanSheet } from './AddToPlanSheet';
import { ContactList } from './ContactList';
import { NoPhoneCard } from './NoPhoneCard';
import { ReportProblemSheet } from './ReportProblemSheet';
import { ResourceSummary } from './ResourceSummary';
import { VerificationCard } from './VerificationCard';

export function ResourceDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ResourceDetail'>): ReactElement {
  const { t } = useTranslation('directory');
  const { openDirections } = useOpenLink();
  const { data: resource, error, isFetching, refetch } = useResource(route.params.resourceId);
  const [openSheet, setOpenSheet] = useState<'addToPlan' | 'report' | null>(null);
  const findOtherHelp = {
    label: t('detail.findOther'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Directory' }),
  };

  if (isNotFound(error)) {
    return (
      <Screen onBack={navigation.goBack}>
        <EmptyState
          icon="map-marker-question-outline"
          title={t('detail.notFoundTitle')}
          message={t('detail.notFoundMessage')}
          action={findOtherHelp}
        />
      </Screen>
    );
  }
  if (!resource) {
    return (
      <Screen onBack={navigation.goBack}>
        {error ? (
          <ErrorState error={error} isRetrying={isFetching} onRetry={() => void refetch()} />
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  }

  const destination = getDestination(resource);
  const footer = resource.active ? (
    <ButtonRow>
      <Button
        variant={destination ? 'secondary' : 'primary'}
        label={t('addToPlan.title')}
        onPress={() => setOpenSheet('addToPlan')}
      />
      {destination !== null && (
        <Button label={t('detail.directions')} onPress={() => openDirections(destination)} />
      )}
    </ButtonRow>
  ) : (
    <Button {...findOtherHelp} />
  );

  return (
    <Screen onBack={navigation.goBack} footer={footer}>
      {!resource.active && (
        <Banner
          tone="error"
          title={t('resource.unavailable')}
          message={t('detail.unavailableMessage')}
        />
      )}
      <ResourceSummary resource={resource} />
      {resource.active && resource.phone === null && <NoPhoneCard resource={resource} />}
      <ContactList resource={resource} />
      {resource.active && (
        <VerificationCard resource={resource} onReport={() => setOpenSheet('report')} />
      )}
      {openSheet === 'addToPlan' && (
        <AddToPlanSheet resource={resource} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'report' && (
        <ReportProblemSheet resource={resource} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}
