import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan, Resource, Step } from '@/api/generated/schema';
import { CategoryTile } from '@/components/CategoryTile';
import { Icon } from '@/components/Icon';
import { joinLabels } from '@/components/joinLabels';
import { RowGroup } from '@/components/RowGroup';
import { useRowStyles } from '@/components/rowStyles';
import { ScalePressable } from '@/components/ScalePressable';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { groupStepsBySection } from '@/domain/planSections';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useAppTheme } from '@/theme/useAppTheme';

import { useStyles } from './styles';

export const MAX_STEP_RESOURCE_COUNT = 3;

interface StepChoicesProps {
  plan: Plan;
  resource: Resource;
  onSelect: (step: Step) => void;
}

function StepChoice({
  step,
  resource,
  onSelect,
}: { step: Step } & Omit<StepChoicesProps, 'plan'>): ReactElement {
  const { t } = useTranslation('directory');
  const { colors } = useAppTheme();
  const rowStyles = useRowStyles();
  const isLargeText = useIsLargeText();
  const isAdded = step.resourceIds.includes(resource.id);
  const isFull = step.resourceIds.length >= MAX_STEP_RESOURCE_COUNT;
  const note = isAdded
    ? t('addToPlan.alreadyAdded')
    : isFull && t('addToPlan.full', { count: MAX_STEP_RESOURCE_COUNT });
  const actionIcon = isFull ? 'swap-horizontal' : 'plus';
  return (
    <ScalePressable
      scale="row"
      aria-label={joinLabels(step.title, note)}
      disabled={isAdded}
      onPress={() => onSelect(step)}
      style={rowStyles.row}
    >
      {!isLargeText && <CategoryTile category={step.category} size={40} />}
      <View style={rowStyles.texts}>
        <Text variant="bodyStrong">{step.title}</Text>
        {note && <Text variant="secondary">{note}</Text>}
      </View>
      <Icon
        name={isAdded ? 'check' : actionIcon}
        color={isAdded ? colors.success : colors.primary}
      />
    </ScalePressable>
  );
}

export function StepChoices({ plan, ...choiceProps }: StepChoicesProps): ReactElement {
  const { t } = useTranslation(['directory', 'common']);
  const styles = useStyles();
  const isBestFit = ({ category, done }: Step): boolean =>
    !done && choiceProps.resource.categories.includes(category);
  const sections = groupStepsBySection(plan);
  const groups = [
    {
      title: t('addToPlan.bestFit'),
      steps: sections.flatMap(({ steps }) => steps).filter(isBestFit),
    },
    ...sections.map(({ key, steps }) => ({
      title: t(`common:phases.${key}`),
      steps: steps.filter((step) => !isBestFit(step)),
    })),
  ].filter(({ steps }) => steps.length > 0);
  return (
    <>
      {groups.map(({ title, steps }) => (
        <View key={title} style={styles.group}>
          <SectionHeader title={title} />
          <RowGroup>
            {steps.map((step) => (
              <StepChoice key={step.id} step={step} {...choiceProps} />
            ))}
          </RowGroup>
        </View>
      ))}
    </>
  );
}
