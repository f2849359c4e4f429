import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { Plan } from '@/api/generated/schema';
import { useReschedulePlan } from '@/api/plans/useReschedulePlan';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { Icon } from '@/components/Icon';
import { joinLabels } from '@/components/joinLabels';
import { RequestBanner } from '@/components/plan/RequestBanner';
import { ScalePressable } from '@/components/ScalePressable';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { getReleaseDateRange } from '@/domain/assessment';
import { type CalendarDate, formatLongDate } from '@/domain/calendarDate';
import { isMajorReleaseDateChange } from '@/domain/releaseDateChange';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useAppTheme } from '@/theme/useAppTheme';

import { useStyles } from './styles';

interface ReleaseDateRowProps {
  plan: Plan;
  today: CalendarDate;
}

function RescheduleSheet({
  plan,
  today,
  onClose,
}: ReleaseDateRowProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('plan');
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const reschedule = useReschedulePlan(plan.id);
  const [releaseDate, setReleaseDate] = useState(plan.releaseDate);
  const dateRange = getReleaseDateRange(undefined, today);

  function submitDate(): void {
    reschedule.mutate(releaseDate, {
      onSuccess: () => {
        onClose();
        showToast({ message: t('reschedule.done') });
      },
    });
  }

  return (
    <Sheet
      isVisible
      title={t(`reschedule.${plan.transitionType}.title`)}
      onClose={onClose}
      footer={
        <Button
          label={t('reschedule.submit')}
          isBusy={reschedule.isPending}
          disabled={!isOnline || releaseDate === plan.releaseDate}
          onPress={submitDate}
        />
      }
    >
      <RequestBanner error={reschedule.error} />
      <Text color="onSurfaceVariant">{t('reschedule.message')}</Text>
      <DateField
        label={t('reschedule.newDate')}
        value={releaseDate}
        {...dateRange}
        onChange={setReleaseDate}
      />
      {isMajorReleaseDateChange(plan.releaseDate, releaseDate, today) && (
        <Banner tone="warning" message={t('reschedule.majorChange')} />
      )}
    </Sheet>
  );
}

export function ReleaseDateRow({ plan, today }: ReleaseDateRowProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`reschedule.${plan.transitionType}.label`);
  const dateText = formatLongDate(plan.releaseDate);
  return (
    <>
      <ScalePressable
        scale="row"
        aria-label={joinLabels(label, dateText, t('common:actions.change'))}
        onPress={() => setIsOpen(true)}
        style={[styles.releaseDate, !isLargeText && styles.releaseDateRow]}
      >
        {!isLargeText && <Icon name="calendar-blank-outline" size={22} color={colors.primary} />}
        <View style={!isLargeText && styles.fill}>
          <Text variant="caption" color="onSurfaceVariant">
            {label}
          </Text>
          <Text variant="label">{dateText}</Text>
        </View>
        <Text variant="label" color="primary">
          {t('common:actions.change')}
        </Text>
      </ScalePressable>
      {isOpen && <RescheduleSheet plan={plan} today={today} onClose={() => setIsOpen(false)} />}
    </>
  );
}
