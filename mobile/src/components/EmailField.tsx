import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
