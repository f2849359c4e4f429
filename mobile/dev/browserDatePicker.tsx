import type { ReactElement } from 'react';

import type { CalendarProps, DatePicker } from '@/device/datePicker';
import { useAppTheme } from '@/theme/useAppTheme';

function PickerInput({
  type,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: CalendarProps & { type: 'date' | 'time' }): ReactElement {
  const { colors, dark, radii, spacing, typography } = useAppTheme();
  return (
    <input
      type={type}
      required
      aria-label={label}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: spacing.lg,
        border: `1px solid ${colors.outline}`,
        borderRadius: radii.control,
        background: colors.surface,
        color: colors.onSurface,
        colorScheme: dark ? 'dark' : 'light',
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}

export const browserDatePicker: DatePicker = {
  kind: 'inline',
  Calendar: (props) => <PickerInput type="date" {...props} />,
  Clock: (props) => <PickerInput type="time" {...props} />,
};
