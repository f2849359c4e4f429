import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Illustration } from '@/components/illustrations/Illustration';
import { AgendaGroup } from '@/components/plan/AgendaGroup';
import { useAgenda } from '@/components/plan/useAgenda';
import { useClearDayText } from '@/components/plan/useClearDayText';
import type { SetDone } from '@/components/plan/useSetDone';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { AgendaItem } from '@/domain/agenda';
import type { CalendarDate } from '@/domain/calendarDate';
import { computePercentDone } from '@/domain/progress';
import type { ColorName } from '@/theme/colors';

import { useStyles } from './styles';

/** An unlimited overdue list would push today's tasks off screen and render slowly. */
const PAGE_SIZE = 8;

interface AgendaSectionProps {
  title: string;
  titleColor?: ColorName;
  items: readonly AgendaItem[];
  today: CalendarDate;
  onSetDone: SetDone;
}

function AgendaSection({
  title,
  titleColor,
  items,
  ...groupProps
}: AgendaSectionProps): ReactElement | null {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <View style={styles.section}>
      <Text variant="heading" color={titleColor} style={styles.heading}>
        {title}
      </Text>
      <AgendaGroup items={items.slice(0, rowCount)} {...groupProps} />
      {items.length > rowCount && (
        <Button
          variant="text"
          label={t('showMore', { count: items.length - rowCount })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

export function DayAgenda({ plan, today }: { plan: Plan; today: CalendarDate }): ReactElement {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const { agenda, setDone } = useAgenda(plan, today);
  const { overdueItems, todayItems, nextItems, doneCount, totalCount } = agenda;
  const isClear = doneCount === totalCount;
  const clearDayText = useClearDayText(agenda, today);
  const sectionProps = { today, onSetDone: setDone };
  return (
    <>
      {totalCount > 0 && (
        <View style={styles.progressStrip}>
          <Text variant="bodyStrong" color="onPrimaryContainer">
            {t('progress', { doneCount, totalCount })}
          </Text>
          <ProgressBar
            label={t('progressLabel')}
            percent={computePercentDone(doneCount, totalCount)}
            style={styles.progressBar}
          />
        </View>
      )}
      <AgendaSection
        title={t('overdue')}
        titleColor="error"
        items={overdueItems}
        {...sectionProps}
      />
      <AgendaSection title={t('dueToday')} items={todayItems} {...sectionProps} />
      {isClear && (
        <EmptyState
          {...clearDayText}
          illustration={<Illustration name={nextItems.length > 0 ? 'rest' : 'finished'} />}
          style={nextItems.length > 0 && styles.clearDay}
        />
      )}
      {isClear && <AgendaSection title={t('next')} items={nextItems} {...sectionProps} />}
    </>
  );
}
