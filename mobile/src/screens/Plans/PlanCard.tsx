import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanListItem } from '@/api/generated/schema';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { joinLabels } from '@/components/joinLabels';
import { PastelCard } from '@/components/PastelCard';
import { PlanDetailLines } from '@/components/plan/PlanDetailLines';
import { getDisplayedStatus } from '@/components/plan/PlanStatusTag';
import { PlanTitle } from '@/components/plan/PlanTitle';
import { usePlanOverview } from '@/components/plan/usePlanOverview';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { type CalendarDate, formatShortDate, toCalendarDate } from '@/domain/calendarDate';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getPastelForId } from '@/theme/colors';
import { useAppTheme } from '@/theme/useAppTheme';

import { CORNER_TILE_SIZE, useStyles } from './styles';

interface PlanCardProps {
  plan: PlanListItem;
  isActive: boolean;
  today: CalendarDate;
  onOpenMenu: (planId: string) => void;
}

export const PlanCard = memo(function PlanCard({
  plan,
  isActive,
  today,
  onOpenMenu,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation(['plans', 'plan', 'common']);
  const { colors, pastels } = useAppTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { overdueText, nextDueText } = usePlanOverview(plan, today);
  const status = getDisplayedStatus(plan, isActive);
  const isArchived = status === 'archived';
  const pastel = pastels[isArchived ? 'slate' : getPastelForId(plan.id)];
  const percentText = t('common:progress.percent', { percent: plan.percentDone });
  const subjectText = plan.subjectLabel && t('plan:forSubject', { label: plan.subjectLabel });
  const createdDate = formatShortDate(toCalendarDate(new Date(plan.createdAt)), today);
  const lines = [subjectText, t('started', { date: createdDate }), isArchived ? null : nextDueText];
  const shownOverdueText = isArchived ? null : overdueText;
  return (
    <View>
      <PastelCard
        colors={pastel}
        aria-label={joinLabels(
          t('plan:open'),
          plan.title,
          t(`plan:status.${status}`),
          ...lines,
          shownOverdueText,
          percentText,
        )}
        onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        style={styles.card}
      >
        {!isLargeText && (
          <View style={styles.cornerClip}>
            <IconTile
              icon={plan.subjectLabel ? 'account-outline' : 'stairs-up'}
              size={CORNER_TILE_SIZE}
              colors={{ tint: colors.surface, ink: pastel.ink }}
              style={styles.cornerTile}
            />
          </View>
        )}
        <View style={styles.titles}>
          <PlanTitle title={plan.title} status={status} />
        </View>
        <View style={[styles.details, !isLargeText && styles.besideCornerTile]}>
          <PlanDetailLines lines={lines} overdueText={shownOverdueText} ruleColor={pastel.ink} />
          <View style={styles.progress}>
            <ProgressBar percent={plan.percentDone} style={styles.progressBar} />
            <Text variant="label">{percentText}</Text>
          </View>
        </View>
      </PastelCard>
      <IconButton
        variant="plain"
        icon="dots-horizontal"
        label={t('options', { title: joinLabels(plan.title, plan.subjectLabel) })}
        onPress={() => onOpenMenu(plan.id)}
        style={styles.menuButton}
      />
    </View>
  );
});
