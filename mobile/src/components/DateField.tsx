import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device/DeviceContext';
import { type CalendarDate, formatLongDate } from '@/domain/calendarDate';
import { useToday } from '@/hooks/useToday';

import { Button } from './Button';
import type { FieldProps } from './Field';
import { PickerRow } from './PickerRow';
import { Sheet } from './Sheet';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null | undefined;
  onChange: (date: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  placeholder?: string;
  disabled?: boolean;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  placeholder,
  ...rowProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { datePicker } = useDevice();
  const today = useToday();
  const [pendingDate, setPendingDate] = useState<CalendarDate | null>(null);

  function getInitialDate(): CalendarDate {
    const date = value ?? today;
    if (minimumDate && date < minimumDate) return minimumDate;
    if (maximumDate && date > maximumDate) return maximumDate;
    return date;
  }

  function openPicker(): void {
    if (datePicker.kind === 'inline') setPendingDate(getInitialDate());
    else datePicker.openDialog({ value: getInitialDate(), minimumDate, maximumDate, onChange });
  }

  function confirmDate(date: CalendarDate): void {
    setPendingDate(null);
    onChange(date);
  }

  return (
    <>
      <PickerRow
        icon="calendar-blank-outline"
        value={value && formatLongDate(value)}
        placeholder={placeholder ?? t('field.noDate')}
        onPress={openPicker}
        {...rowProps}
      />
      {datePicker.kind === 'inline' && pendingDate && (
        <Sheet
          isVisible
          title={rowProps.label}
          onClose={() => setPendingDate(null)}
          footer={<Button label={t('actions.done')} onPress={() => confirmDate(pendingDate)} />}
        >
          <datePicker.Calendar
            label={t('field.date')}
            value={pendingDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onChange={setPendingDate}
          />
        </Sheet>
      )}
    </>
  );
}
