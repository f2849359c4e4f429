import { TextInput } from 'react-native';

import type { CalendarProps, DatePicker } from '@/device/datePicker';

function PickerInput({ label, value, onChange }: CalendarProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** Text inputs labelled "Date" and "Time" that take YYYY-MM-DD and HH:mm through `changeText`. */
export const fakeDatePicker: DatePicker = {
  kind: 'inline',
  Calendar: PickerInput,
  Clock: PickerInput,
};
