import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReminderSettings } from '@/reminders/useReminderSettings';

import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';
import { TimeField } from '../TimeField';
import { PermissionBanner } from './PermissionBanner';
import { useStyles } from './styles';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation('reminders');
  const styles = useStyles();
  const { choice, time, isPermitted, setTime, turnOn, turnOff } = useReminderSettings();
  return (
    <RowGroup>
      <SwitchRow
        label={t('title')}
        description={t('settings.description')}
        isOn={choice === 'on'}
        onChange={(isOn) => (isOn ? turnOn() : turnOff())}
      />
      {choice === 'on' && (
        <View style={styles.details}>
          {isPermitted === false && <PermissionBanner />}
          <TimeField label={t('time')} value={time} onChange={setTime} />
        </View>
      )}
    </RowGroup>
  );
}
