import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Resource, Step } from '@/api/generated/schema';
import { Card } from '@/components/Card';
import { CategoryTag } from '@/components/CategoryTag';
import { Checkbox } from '@/components/Checkbox';
import { Icon } from '@/components/Icon';
import { joinLabels } from '@/components/joinLabels';
import { DueTag } from '@/components/plan/DueTag';
import { formatDueText } from '@/components/plan/dueText';
import { formatStepMark, StepMarkTag } from '@/components/plan/StepMarkTag';
import type { SetDone } from '@/components/plan/useSetDone';
import { ScalePressable } from '@/components/ScalePressable';
import { Text } from '@/components/Text';
import { WrapRow } from '@/components/WrapRow';
import { type CalendarDate, formatShortDate } from '@/domain/calendarDate';
import { getLinkedResources, splitParagraphs } from '@/domain/planSections';
import { useAppTheme } from '@/theme/useAppTheme';

import { useStyles } from './styles';

interface StepCardProps {
  step: Step;
  /** All the resources of the plan. */
  resources: Resource[];
  today: CalendarDate;
  onSetDone: SetDone;
}

function formatResourceName(t: TFunction<'plan'>, { name, active }: Resource): string {
  return active ? name : t('resourceUnavailable', { name });
}

/** A deadline step is listed in the phase of its tasks, which can be months before its due date. */
function formatNextTaskDate(t: TFunction<'plan'>, step: Step, today: CalendarDate): string | null {
  const nextTask = step.isDeadline && !step.done && step.tasks.find(({ done }) => !done);
  if (!nextTask || nextTask.dueDate >= step.dueDate) return null;
  return t('nextTask', { date: formatShortDate(nextTask.dueDate, today) });
}

function ResourceLine({ resource }: { resource: Resource }): ReactElement {
  const { t } = useTranslation('plan');
  const { colors } = useAppTheme();
  const styles = useStyles();
  const color = resource.active ? 'onPrimaryContainer' : 'error';
  const activeIcon = resource.county ? 'map-marker-outline' : 'phone-outline';
  return (
    <View style={styles.resourceLine}>
      <Icon name={resource.active ? activeIcon : 'alert-outline'} size={16} color={colors[color]} />
      <Text variant="label" color={color} numberOfLines={1} style={styles.fill}>
        {formatResourceName(t, resource)}
      </Text>
    </View>
  );
}

export const StepCard = memo(function StepCard({
  step,
  resources,
  today,
  onSetDone,
}: StepCardProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const linkedResources = getLinkedResources({ resources }, step);
  const [introduction] = splitParagraphs(step.description);
  const nextTaskDate = formatNextTaskDate(t, step, today);
  // The legal mark already names that category.
  const hasCategoryTag = step.isDeadline || step.kind !== 'legal' || step.category !== 'legal';
  return (
    <Card style={styles.stepCard}>
      <Checkbox
        label={step.title}
        isChecked={step.done}
        onChange={(done) => onSetDone({ stepId: step.id }, done)}
      />
      <ScalePressable
        scale="row"
        aria-label={joinLabels(
          t('openStep'),
          step.title,
          formatDueText(t, step, today),
          hasCategoryTag && t(`common:categories.${step.category}.short`),
          formatStepMark(t, step),
          nextTaskDate,
          introduction,
          ...linkedResources.map((resource) => formatResourceName(t, resource)),
        )}
        onPress={() => navigation.navigate('StepDetail', { planId: step.planId, stepId: step.id })}
        style={styles.stepBody}
      >
        <View style={styles.stepTitleRow}>
          <Text
            variant="bodyStrong"
            color={step.done ? 'onSurfaceVariant' : 'onSurface'}
            style={styles.fill}
          >
            {step.title}
          </Text>
          <Icon name="chevron-right" size={22} />
        </View>
        <WrapRow style={styles.tags}>
          <DueTag item={step} today={today} />
          {hasCategoryTag && <CategoryTag category={step.category} />}
          <StepMarkTag step={step} />
        </WrapRow>
        {nextTaskDate && <Text variant="label">{nextTaskDate}</Text>}
        {introduction && (
          <Text variant="secondary" numberOfLines={2}>
            {introduction}
          </Text>
        )}
        {linkedResources.length > 0 && (
          <View style={styles.resourceStrip}>
            {linkedResources.map((resource) => (
              <ResourceLine key={resource.id} resource={resource} />
            ))}
          </View>
        )}
      </ScalePressable>
    </Card>
  );
});
