import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { CheckboxProps } from './Checkbox';
import { joinLabels } from './joinLabels';
import { useRowStyles } from './rowStyles';
import { ScalePressable } from './ScalePressable';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';

interface CheckboxRowProps extends CheckboxProps {
  description?: string;
  /** Mutes the label of a checked row, as for a finished task. */
  isMutedWhenChecked?: boolean;
  /** Non-interactive content below the label. Describe it in `aria-label`. */
  children?: ReactNode;
  /** Non-interactive content at the trailing edge. */
  right?: ReactNode;
  /** Defaults to `label` and `description`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A row that is one accessible checkbox. */
export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
  disabled,
  isMutedWhenChecked = false,
  children,
  right,
  'aria-label': ariaLabel,
  style,
}: CheckboxRowProps): ReactElement {
  const styles = useRowStyles();
  const isMuted = disabled || (isChecked && isMutedWhenChecked);
  return (
    <ScalePressable
      role="checkbox"
      scale="row"
      aria-label={ariaLabel ?? joinLabels(label, description)}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
    >
      <SelectionMark shape="checkbox" isSelected={isChecked} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isMuted ? 'onSurfaceVariant' : 'onSurface'}>
          {label}
        </Text>
        {!!description && <Text variant="secondary">{description}</Text>}
        {children}
      </View>
      {right}
    </ScalePressable>
  );
}
