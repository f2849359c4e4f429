import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTimeOfDay } from '@/domain/timeOfDay';
import { useReminderSettings } from '@/reminders/useReminderSettings';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { TimeField } from '../TimeField';
import { useToast } from '../Toast';
import { PermissionBanner } from './PermissionBanner';
import { useStyles } from './styles';

/** Shown until it is answered. The caller renders it only for a user who has a plan. */
export function ReminderOffer(): ReactNode {
  const { t } = useTranslation('reminders');
  const styles = useStyles();
  const { showToast } = useToast();
  const { choice, time, isPermitted, setTime, turnOn, turnOff } = useReminderSettings();
  const [wasAcceptedHere, setWasAcceptedHere] = useState(false);

  function acceptOffer(): void {
    setWasAcceptedHere(true);
    turnOn();
  }

  function declineOffer(): void {
    turnOff();
    showToast({ message: t('offer.declined') });
  }

  if (choice === 'on' && wasAcceptedHere) {
    if (!isPermitted) return <PermissionBanner />;
    const message = t('offer.accepted', { time: formatTimeOfDay(time) });
    return <Banner tone="success" icon="bell-check-outline" message={message} />;
  }
  if (choice !== 'unanswered') return null;

  return (
    <Card style={styles.offer}>
      <View style={styles.offerHeader}>
        <IconTile icon="bell-outline" />
        <Text variant="heading" style={styles.offerTitle}>
          {t('offer.title')}
        </Text>
      </View>
      <Text variant="secondary">{t('offer.message')}</Text>
      <TimeField label={t('time')} value={time} onChange={setTime} />
      <View>
        <Button variant="tonal" label={t('offer.accept')} onPress={acceptOffer} />
        <Button variant="text" isCompact label={t('offer.decline')} onPress={declineOffer} />
      </View>
    </Card>
  );
}
