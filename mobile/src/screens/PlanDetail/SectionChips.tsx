import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FilterChip } from '@/components/FilterChip';
import { IconButton } from '@/components/IconButton';
import type { PlanSection, SectionKey } from '@/domain/planSections';
import { spacing } from '@/theme/tokens';

import { useStyles } from './styles';

interface SectionChipsProps {
  sections: readonly PlanSection[];
  selectedKey: SectionKey | undefined;
  onSelect: (key: SectionKey, barHeight: number) => void;
  onAddStep: () => void;
}

export function SectionChips({
  sections,
  selectedKey,
  onSelect,
  onAddStep,
}: SectionChipsProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const styles = useStyles();
  const isReducedMotion = useReducedMotion();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const barHeightRef = useRef(0);
  const chipOffsetsRef = useRef(new Map<SectionKey | undefined, number>());

  useEffect(() => {
    const x = Math.max((chipOffsetsRef.current.get(selectedKey) ?? 0) - spacing.xxxl, 0);
    scrollRef.current?.scrollTo({ x, animated: !isReducedMotion });
  }, [isReducedMotion, selectedKey]);

  return (
    <View
      onLayout={({ nativeEvent }) => {
        barHeightRef.current = nativeEvent.layout.height;
      }}
      style={styles.chipBar}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        {sections.map(({ key, steps }) => (
          <View
            key={key}
            onLayout={({ nativeEvent }) => chipOffsetsRef.current.set(key, nativeEvent.layout.x)}
          >
            <FilterChip
              role="button"
              icon={steps.every(({ done }) => done) ? 'check-bold' : undefined}
              label={t(`common:phases.${key}`)}
              aria-label={t(key === selectedKey ? 'currentSection' : 'goToSection', {
                section: t(`common:phases.${key}`),
              })}
              isSelected={key === selectedKey}
              onPress={() => onSelect(key, barHeightRef.current)}
            />
          </View>
        ))}
      </ScrollView>
      <IconButton variant="primary" icon="plus" label={t('addStep.title')} onPress={onAddStep} />
    </View>
  );
}
