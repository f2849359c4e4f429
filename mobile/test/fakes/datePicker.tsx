import { TextInput } from 'react-native';

import type { CalendarProps, DatePicker } from '@/device/datePicker';

function DateInput({ label, value, onChange }: CalendarProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** A text input labelled "Date" that takes a whole YYYY-MM-DD value through `changeText`. */
export const fakeDatePicker: DatePicker = { kind: 'inline', Calendar: DateInput };
