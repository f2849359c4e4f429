import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentProps, ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

import { type CalendarDate, parseCalendarDate, toCalendarDate } from '@/domain/calendarDate';
import { type TimeOfDay, toInstant, toTimeOfDay } from '@/domain/timeOfDay';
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

export interface TimePickerOptions {
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export interface ClockProps extends TimePickerOptions {
  label: string;
}

/** Android presents its own dialogs. iOS supplies a calendar and a clock for the app to present. */
export type DatePicker =
  | {
      kind: 'dialog';
      openDialog(options: DatePickerOptions): void;
      openTimeDialog(options: TimePickerOptions): void;
    }
  | { kind: 'inline'; Calendar: ComponentType<CalendarProps>; Clock: ComponentType<ClockProps> };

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

function toNativeTimeOptions({ value, onChange }: TimePickerOptions): NativeOptions {
  return { value: toInstant(value), onValueChange: (_event, date) => onChange(toTimeOfDay(date)) };
}

function InlineClock({ label, ...options }: ClockProps): ReactElement {
  const { dark } = useAppTheme();
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      accessibilityLabel={label}
      themeVariant={dark ? 'dark' : 'light'}
      style={{ alignSelf: 'center' }}
      {...toNativeTimeOptions(options)}
    />
  );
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
        openTimeDialog: (options) =>
          DateTimePickerAndroid.open({ mode: 'time', ...toNativeTimeOptions(options) }),
      }
    : { kind: 'inline', Calendar: InlineCalendar, Clock: InlineClock };
