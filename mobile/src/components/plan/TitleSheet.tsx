import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { Button, type ButtonProps } from '../Button';
import { FormTextField } from '../FormTextField';
import { Sheet } from '../Sheet';
import { createTitleSchema } from './titleSchema';

interface TitleSheetProps {
  isVisible: boolean;
  title: string;
  field: { label: string; requiredMessage: string; maxLength: number; initialValue?: string };
  submitButton: Omit<ButtonProps, 'onPress'>;
  onSubmit: (title: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for one line of text, which it keeps while hidden. Change its `key` to clear it. */
export function TitleSheet({
  field,
  submitButton,
  onSubmit,
  children,
  ...sheetProps
}: TitleSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    defaultValues: { title: field.initialValue ?? '' },
    resolver: zodResolver(z.object({ title: createTitleSchema(field.requiredMessage) })),
  });

  function submitForm(): void {
    if (submitButton.disabled || submitButton.isBusy) return;
    void handleSubmit(({ title }) => onSubmit(title))();
  }

  return (
    <Sheet {...sheetProps} footer={<Button {...submitButton} onPress={submitForm} />}>
      {children}
      <FormTextField
        control={control}
        name="title"
        label={field.label}
        maxLength={field.maxLength}
        hasCounter
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
