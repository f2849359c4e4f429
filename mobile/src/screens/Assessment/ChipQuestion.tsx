import type { ReactElement } from 'react';

import { ChoiceChip } from '@/components/ChoiceChip';
import { WrapRow } from '@/components/WrapRow';

import { Question } from './Question';
import { useStyles } from './styles';

interface ChipQuestionProps<Value> {
  title: string;
  options: readonly Value[];
  value: Value | undefined;
  getLabel: (option: Value) => string;
  getDescription?: (option: Value) => string;
  onChange: (value: Value | undefined) => void;
}

/** An optional single-choice question. Pressing the selected chip clears the answer. */
export function ChipQuestion<Value extends string | boolean>({
  title,
  options,
  value,
  getLabel,
  getDescription,
  onChange,
}: ChipQuestionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Question title={title}>
      <WrapRow role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ChoiceChip
            key={String(option)}
            label={getLabel(option)}
            description={getDescription?.(option)}
            isSelected={option === value}
            onPress={() => onChange(option === value ? undefined : option)}
            style={styles.chip}
          />
        ))}
      </WrapRow>
    </Question>
  );
}
