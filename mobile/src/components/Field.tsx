import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type ViewInstance } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Use `heading` for a field that is a whole section of its screen. */
  labelVariant?: 'label' | 'heading';
  /** Shown below the control while there is no `error`. */
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its hint or error and a counter below. */
export function Field({
  label,
  labelVariant = 'label',
  hint,
  error,
  counter,
  children,
  ref,
}: FieldProps & { counter?: string; children: ReactNode; ref?: Ref<ViewInstance> }): ReactElement {
  const styles = useStyles();
  return (
    <View ref={ref} style={styles.field}>
      <Text variant={labelVariant} style={styles.label}>
        {label}
      </Text>
      {children}
      {!!(error || hint || counter) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? <FieldError message={error} /> : <Text variant="secondary">{hint}</Text>}
          </View>
          {!!counter && <Text variant="secondary">{counter}</Text>}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.xs + spacing.xxs },
  label: { paddingHorizontal: spacing.xs },
  footer: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
}));
