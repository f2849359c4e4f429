import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan, Step } from '@/api/generated/schema';
import { categoryIcons } from '@/components/categoryIcons';
import { CheckboxRow } from '@/components/CheckboxRow';
import { IconTile } from '@/components/IconTile';
import { PastelCard } from '@/components/PastelCard';
import { DueTag } from '@/components/plan/DueTag';
import { StepMarkTag } from '@/components/plan/StepMarkTag';
import { useSetDone } from '@/components/plan/useSetDone';
import { Text } from '@/components/Text';
import { WrapRow } from '@/components/WrapRow';
import type { CalendarDate } from '@/domain/calendarDate';
import { splitParagraphs } from '@/domain/planSections';
import { useDoubleTapLock } from '@/hooks/useDoubleTapLock';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useAppTheme } from '@/theme/useAppTheme';

import { useStyles } from './styles';

/** One or two words and a colon, as in "Bring:" or "Have ready:". */
const LEAD_IN_PATTERN = /^\w+( \w+)?:(?= )/;

function Paragraph({ text }: { text: string }): ReactElement {
  const leadIn = LEAD_IN_PATTERN.exec(text)?.[0] ?? '';
  return (
    <Text selectable>
      {!!leadIn && <Text variant="bodyStrong">{leadIn}</Text>}
      {text.slice(leadIn.length)}
    </Text>
  );
}

export interface StepSectionProps {
  plan: Plan;
  step: Step;
  today: CalendarDate;
}

export function StepHeader({ plan, step, today }: StepSectionProps): ReactElement {
  const { t } = useTranslation(['step', 'common']);
  const { categories, colors } = useAppTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const setDone = useSetDone(plan);
  // A double tap on the step's card would tick the step, which hides its tasks from Today.
  const [isDoneLocked] = useDoubleTapLock(true);
  const pastel = categories[step.category];
  return (
    <PastelCard colors={pastel} style={styles.headerCard}>
      <View style={styles.categoryRow}>
        {!isNarrow && (
          <IconTile
            icon={categoryIcons[step.category]}
            colors={{ tint: colors.surface, ink: pastel.ink }}
          />
        )}
        <View style={styles.categoryTexts}>
          <Text variant="label" style={{ color: pastel.ink }}>
            {t(`common:categories.${step.category}.long`)}
          </Text>
          <WrapRow style={styles.tags}>
            <DueTag item={step} today={today} />
            <StepMarkTag step={step} />
          </WrapRow>
        </View>
      </View>
      <Text variant="title">{step.title}</Text>
      {splitParagraphs(step.description).map((text, index) => (
        <Paragraph key={index} text={text} />
      ))}
      <CheckboxRow
        label={t('done')}
        isChecked={step.done}
        onChange={(done) => {
          if (!isDoneLocked) setDone({ stepId: step.id }, done);
        }}
        style={styles.doneRow}
      />
    </PastelCard>
  );
}
