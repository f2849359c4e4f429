import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { Plan } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CountTag } from '@/components/plan/CountTag';
import { useSetDone } from '@/components/plan/useSetDone';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { groupStepsBySection } from '@/domain/planSections';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { useToday } from '@/hooks/useToday';

import { AddStepSheet } from './AddStepSheet';
import { PlanSummary } from './PlanSummary';
import { buildRows, type Row } from './rows';
import { SectionChips } from './SectionChips';
import { StepCard } from './StepCard';
import { useStyles } from './styles';
import { useSectionScroll } from './useSectionScroll';

/** The list's header is at index 0, so this is the first row. */
const STICKY_INDICES = [1];
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 20 };

export function StepList({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const styles = useStyles();
  const insets = useScreenInsets();
  const today = useToday();
  const setDone = useSetDone(plan);
  const listRef = useRef<FlatList<Row>>(null);
  const [isAddingStep, setIsAddingStep] = useState(false);
  const sections = groupStepsBySection(plan);
  const rows = buildRows(sections);
  const { listCallbacks, visibleSectionKey, scrollToSection } = useSectionScroll(listRef, rows);

  function renderRow({ item: row }: { item: Row }): ReactElement {
    switch (row.type) {
      case 'chips':
        return (
          <SectionChips
            sections={sections}
            selectedKey={visibleSectionKey ?? sections[0]?.key}
            onSelect={scrollToSection}
            onAddStep={() => setIsAddingStep(true)}
          />
        );
      case 'heading': {
        const { sectionKey, doneCount, stepCount } = row;
        return (
          <View style={styles.heading}>
            <SectionHeader
              title={t(`common:phases.${sectionKey}`)}
              right={<CountTag doneCount={doneCount} totalCount={stepCount} />}
            />
          </View>
        );
      }
      case 'step':
        return (
          <StepCard step={row.step} resources={plan.resources} today={today} onSetDone={setDone} />
        );
    }
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        stickyHeaderIndices={rows.length > 0 ? STICKY_INDICES : undefined}
        viewabilityConfig={VIEWABILITY_CONFIG}
        initialNumToRender={7}
        windowSize={9}
        // On Android, clipping subviews breaks sticky rows.
        removeClippedSubviews={false}
        contentContainerStyle={{ paddingBottom: insets.contentBottom }}
        ListHeaderComponent={<PlanSummary plan={plan} today={today} />}
        ListEmptyComponent={
          <EmptyState icon="stairs-up" title={t('noSteps.title')} message={t('noSteps.message')} />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <Button
              variant="secondary"
              icon="plus"
              label={t('addStep.footer')}
              onPress={() => setIsAddingStep(true)}
            />
            <Text variant="secondary" align="center">
              {t('notAdvice')}
            </Text>
          </View>
        }
        {...listCallbacks}
      />
      <AddStepSheet
        planId={plan.id}
        today={today}
        isVisible={isAddingStep}
        onClose={() => setIsAddingStep(false)}
      />
    </>
  );
}
