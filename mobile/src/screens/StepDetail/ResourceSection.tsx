import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan, Resource, Step } from '@/api/generated/schema';
import { usePlanEdits } from '@/api/plans/usePlanEdits';
import { Button } from '@/components/Button';
import { InfoRow } from '@/components/InfoList';
import { joinLabels } from '@/components/joinLabels';
import { ResourceRow } from '@/components/ResourceRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useToast } from '@/components/Toast';
import { getSpokenPhone } from '@/domain/phone';
import { getLinkedResources } from '@/domain/planSections';
import { useOpenLink } from '@/hooks/useOpenLink';

import { useStyles } from './styles';

export function ResourceSection({ plan, step }: { plan: Plan; step: Step }): ReactElement {
  const { t } = useTranslation(['step', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { call } = useOpenLink();
  const { showToast } = useToast();
  const { setStepResources } = usePlanEdits();
  const [isEditing, setIsEditing] = useState(false);
  const resources = getLinkedResources(plan, step);
  const { fallbackLine } = step;

  function removeResource(resource: Resource): void {
    setStepResources(
      plan.id,
      step.id,
      resources.filter(({ id }) => id !== resource.id),
    );
    const onPress = (): void => setStepResources(plan.id, step.id, resources);
    showToast({
      message: t('resources.removed'),
      action: { label: t('common:actions.undo'), onPress },
    });
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('resources.title')}
        right={
          resources.length > 0 && (
            <Button
              isCompact
              variant="text"
              label={isEditing ? t('common:actions.done') : t('resources.edit')}
              aria-label={t(isEditing ? 'resources.finishLabel' : 'resources.editLabel')}
              onPress={() => setIsEditing(!isEditing)}
              style={styles.headerAction}
            />
          )
        }
      />
      {resources.map((resource) => (
        <Fragment key={resource.id}>
          <ResourceRow
            resource={resource}
            category={step.category}
            onPress={() => navigation.navigate('ResourceDetail', { resourceId: resource.id })}
          />
          {(isEditing || !resource.active) && (
            <Button
              isCompact
              variant="dangerTonal"
              icon="link-variant-off"
              label={t('resources.remove')}
              aria-label={joinLabels(t('resources.remove'), resource.name)}
              onPress={() => removeResource(resource)}
              style={styles.removeResource}
            />
          )}
        </Fragment>
      ))}
      <RowGroup>
        {fallbackLine && (
          <InfoRow
            icon="phone-outline"
            title={fallbackLine.name}
            description={t('resources.callLine', { phone: fallbackLine.phone })}
            accessibilityHint={getSpokenPhone(fallbackLine.phone)}
            onPress={() => call(fallbackLine.phone)}
          />
        )}
        <InfoRow
          icon="magnify"
          title={t('resources.find')}
          description={t('resources.findHint')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Directory' }, { pop: true })}
        />
      </RowGroup>
    </View>
  );
}
