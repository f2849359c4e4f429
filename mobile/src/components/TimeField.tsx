import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device/DeviceContext';
import { formatTimeOfDay, type TimeOfDay } from '@/domain/timeOfDay';

import { Button } from './Button';
import { PickerRow } from './PickerRow';
import { Sheet } from './Sheet';

interface TimeFieldProps {
  label: string;
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { t } = useTranslation(['common', 'reminders']);
  const { datePicker } = useDevice();
  const [pendingTime, setPendingTime] = useState<TimeOfDay | null>(null);

  function openPicker(): void {
    if (datePicker.kind === 'inline') setPendingTime(value);
    else datePicker.openTimeDialog({ value, onChange });
  }

  function confirmTime(time: TimeOfDay): void {
    setPendingTime(null);
    onChange(time);
  }

  return (
    <>
      <PickerRow
        icon="clock-outline"
        label={label}
        value={formatTimeOfDay(value)}
        onPress={openPicker}
      />
      {datePicker.kind === 'inline' && pendingTime && (
        <Sheet
          isVisible
          title={label}
          onClose={() => setPendingTime(null)}
          footer={<Button label={t('actions.done')} onPress={() => confirmTime(pendingTime)} />}
        >
          <datePicker.Clock
            label={t('reminders:timePicker')}
            value={pendingTime}
            onChange={setPendingTime}
          />
        </Sheet>
      )}
    </>
  );
}
