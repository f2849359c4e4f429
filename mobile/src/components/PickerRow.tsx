import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './fieldStyles';
import { Icon, type IconName } from './Icon';
import { joinLabels } from './joinLabels';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface PickerRowProps extends FieldProps {
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A field-shaped button that shows a value and opens its picker. */
export function PickerRow({
  value,
  placeholder,
  icon,
  disabled = false,
  onPress,
  ...fieldProps
}: PickerRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const displayedText = value || (placeholder ?? t('field.notChosen'));
  return (
    <Field {...fieldProps}>
      <ScalePressable
        scale="row"
        aria-label={joinLabels(fieldProps.label, displayedText)}
        disabled={disabled}
        onPress={() => onPress()}
        style={[
          fieldStyles.box,
          styles.row,
          !!fieldProps.error && fieldStyles.invalid,
          disabled && fieldStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={22} color={colors.primary} />}
        <Text color={value ? 'onSurface' : 'onSurfaceVariant'} style={styles.value}>
          {displayedText}
        </Text>
        {!disabled && <Icon name="chevron-down" color={colors.primary} />}
      </ScalePressable>
    </Field>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  value: { flex: 1 },
}));
