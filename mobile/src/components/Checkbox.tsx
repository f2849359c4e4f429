import type { ReactElement } from 'react';

import { createStyles } from '@/theme/createStyles';

import { ScalePressable } from './ScalePressable';
import { SelectionMark } from './SelectionMark';

export interface CheckboxProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

/** A checkbox without a visible label, for use beside another pressable. */
export function Checkbox({ label, isChecked, onChange, disabled }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <ScalePressable
      role="checkbox"
      scale="chip"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <SelectionMark shape="checkbox" isSelected={isChecked} />
    </ScalePressable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
