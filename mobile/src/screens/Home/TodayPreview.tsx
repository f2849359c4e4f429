import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Illustration } from '@/components/illustrations/Illustration';
import { AgendaGroup } from '@/components/plan/AgendaGroup';
import { TileCard } from '@/components/plan/TileCard';
import { useAgenda } from '@/components/plan/useAgenda';
import { useClearDayText } from '@/components/plan/useClearDayText';
import { SectionHeader } from '@/components/SectionHeader';
import { listDueItems } from '@/domain/agenda';
import type { CalendarDate } from '@/domain/calendarDate';

import { useStyles } from './styles';

const MAX_ROW_COUNT = 3;

export function TodayPreview({ plan, today }: { plan: Plan; today: CalendarDate }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { agenda, setDone } = useAgenda(plan, today);
  const clearDay = useClearDayText(agenda, today);
  const items = listDueItems(agenda);
  if (plan.percentDone === 100) {
    return <EmptyState {...clearDay} illustration={<Illustration name="finished" />} />;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('today')}
        right={
          <Button
            variant="text"
            label={
              items.length > MAX_ROW_COUNT
                ? t('seeAllItems', { count: items.length })
                : t('common:actions.seeAll')
            }
            onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
          />
        }
      />
      {items.length > 0 ? (
        <AgendaGroup items={items.slice(0, MAX_ROW_COUNT)} today={today} onSetDone={setDone} />
      ) : (
        <TileCard icon="check-all" title={clearDay.title} description={clearDay.message} />
      )}
    </View>
  );
}
