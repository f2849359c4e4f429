import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentProps, ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

import { type CalendarDate, parseCalendarDate, toCalendarDate } from '@/domain/calendarDate';
import { useAppTheme } from '@/theme/useAppTheme';

export interface DatePickerOptions {
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export interface CalendarProps extends DatePickerOptions {
  label: string;
}

/** Android presents its own dialog. iOS supplies a calendar for the app to present. */
export type DatePicker =
  | { kind: 'dialog'; openDialog(options: DatePickerOptions): void }
  | { kind: 'inline'; Calendar: ComponentType<CalendarProps> };

type NativeOptions = Pick<
  ComponentProps<typeof DateTimePicker>,
  'value' | 'minimumDate' | 'maximumDate' | 'onValueChange'
>;

function toNativeOptions(options: DatePickerOptions): NativeOptions {
  const { value, minimumDate, maximumDate, onChange } = options;
  return {
    value: parseCalendarDate(value),
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
    onValueChange: (_event, date) => onChange(toCalendarDate(date)),
  };
}

function InlineCalendar({ label, ...options }: CalendarProps): ReactElement {
  const { colors, dark } = useAppTheme();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      accessibilityLabel={label}
      accentColor={colors.primary}
      themeVariant={dark ? 'dark' : 'light'}
      style={{ alignSelf: 'center' }}
      {...toNativeOptions(options)}
    />
  );
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'android'
    ? {
        kind: 'dialog',
        openDialog: (options) =>
          DateTimePickerAndroid.open({ mode: 'date', ...toNativeOptions(options) }),
      }
    : { kind: 'inline', Calendar: InlineCalendar };
