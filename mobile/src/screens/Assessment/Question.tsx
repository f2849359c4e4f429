import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import type { RequiredField } from '@/domain/assessment';

import { useFormState } from './FormContext';
import { useStyles } from './styles';

interface QuestionProps {
  /** Omitted when the control in `children` shows its own label and error. */
  title?: string;
  hint?: string;
  variant?: 'title' | 'heading' | 'bodyStrong';
  field?: RequiredField;
  children?: ReactNode;
}

/** A direct child of the scroll view, which scrolls to it when `field` has the first error. */
export function Question({
  title,
  hint,
  variant = 'bodyStrong',
  field,
  children,
}: QuestionProps): ReactElement {
  const styles = useStyles();
  const { errorMessages, scrollRequest, scrollToOffset } = useFormState();
  const [offset, setOffset] = useState(0);
  const errorMessage = field && errorMessages[field];

  const scrollToQuestion = useEffectEvent(scrollToOffset);
  useEffect(() => {
    if (scrollRequest && scrollRequest.field === field) scrollToQuestion(offset);
  }, [field, offset, scrollRequest]);

  return (
    <View style={styles.question} onLayout={(event) => setOffset(event.nativeEvent.layout.y)}>
      {!!title && (
        <View style={[styles.questionTexts, variant === 'title' && !!children && styles.titleGap]}>
          <Text variant={variant}>{title}</Text>
          {!!hint && <Text color="onSurfaceVariant">{hint}</Text>}
          {!!errorMessage && <FieldError message={errorMessage} />}
        </View>
      )}
      {children}
    </View>
  );
}
