import { useState } from 'react';
import {
  type FieldValues,
  type Path,
  useForm,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ApiError } from '@/api/errors';

// The schemas check length and format, so these are the only reasons left for a refusal.
const REFUSAL_MESSAGE_KEYS = {
  email: 'validation.emailInvalid',
  password: 'validation.passwordTooCommon',
  code: 'validation.codeRefused',
  currentPassword: 'validation.currentPasswordWrong',
  newPassword: 'validation.passwordTooCommon',
} as const;

type FieldName = keyof typeof REFUSAL_MESSAGE_KEYS;

function findRefusedField(error: unknown): FieldName | undefined {
  if (!(error instanceof ApiError)) return undefined;
  if (error.code === 'invalid_code') return 'code';
  if (error.code === 'wrong_password') return 'currentPassword';
  return (['email', 'password', 'newPassword'] as const).find((name) => name in error.fields);
}

interface CredentialForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Validates the form and calls `send`, unless a request is in progress. */
  submitForm(): void;
  isSubmitting: boolean;
  /** The failure of the last request, when it concerns no single field; otherwise null. */
  requestError: unknown;
  clearRequestError(): void;
}

/** A form whose `send` function calls an authentication endpoint. */
export function useCredentialForm<Values extends FieldValues>(
  options: UseFormProps<Values>,
  send: (values: Values) => Promise<void>,
): CredentialForm<Values> {
  const { t } = useTranslation('auth');
  const form = useForm(options);
  const { isSubmitting } = form.formState;
  const [requestError, setRequestError] = useState<unknown>(null);

  function showError(error: unknown): void {
    // The keyboard could cover the message.
    Keyboard.dismiss();
    const name = findRefusedField(error);
    if (name && name in form.getValues()) {
      form.setError(name as Path<Values>, { message: t(REFUSAL_MESSAGE_KEYS[name]) });
    } else {
      setRequestError(error);
    }
  }

  function submitForm(): void {
    if (isSubmitting) return;
    setRequestError(null);
    void form.handleSubmit((values) => send(values).catch(showError))();
  }

  return {
    form,
    submitForm,
    isSubmitting,
    requestError,
    clearRequestError: () => setRequestError(null),
  };
}
