import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { ApiError } from '@/api/errors';
import type { SignInRequest } from '@/api/generated/schema';
import { currentPasswordSchema, emailSchema, newPasswordSchema } from '@/auth/credentialSchemas';
import { useAuthRequests } from '@/auth/useAuthRequests';
import { useCredentialForm } from '@/auth/useCredentialForm';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmailField } from '@/components/EmailField';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormTextField } from '@/components/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';

import { useStyles } from './styles';

const MODES = ['signUp', 'signIn'] as const;
type Mode = (typeof MODES)[number];

const SCHEMAS = {
  signUp: z.object({ email: emailSchema, password: newPasswordSchema }),
  signIn: z.object({ email: emailSchema, password: currentPasswordSchema }),
};

interface RequestErrorProps {
  error: unknown;
  onRetry: () => void;
  onSwitchToSignIn: () => void;
}

function RequestError({ error, onRetry, onSwitchToSignIn }: RequestErrorProps): ReactElement {
  const { t } = useTranslation('auth');
  const code = error instanceof ApiError ? error.code : null;
  if (code === 'invalid_credentials')
    return <Banner tone="error" message={t('wrongCredentials')} />;
  if (code === 'email_taken') {
    const action = { label: t('signInInstead'), onPress: onSwitchToSignIn };
    return <Banner tone="error" message={t('emailTaken')} action={action} />;
  }
  return <ErrorBanner error={error} onRetry={onRetry} />;
}

interface CredentialsFormProps {
  initialMode: Mode;
  onForgotPassword: (email: string) => void;
}

export function CredentialsForm({
  initialMode,
  onForgotPassword,
}: CredentialsFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const requests = useAuthRequests();
  const [mode, setMode] = useState(initialMode);
  const { form, submitForm, isSubmitting, requestError, clearRequestError } =
    useCredentialForm<SignInRequest>(
      { resolver: zodResolver(SCHEMAS[mode]), defaultValues: { email: '', password: '' } },
      requests[mode],
    );

  function changeMode(nextMode: Mode): void {
    setMode(nextMode);
    clearRequestError();
    form.clearErrors();
  }

  return (
    <>
      <SegmentedControl
        label={t('modeLabel')}
        options={MODES.map((value) => ({ value, label: t(value) }))}
        value={mode}
        onChange={changeMode}
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('password')}
        hint={mode === 'signUp' ? t('passwordHint') : undefined}
        isPassword
        autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {requestError !== null && (
        <RequestError
          error={requestError}
          onRetry={submitForm}
          onSwitchToSignIn={() => changeMode('signIn')}
        />
      )}
      <View style={styles.actions}>
        <Button label={t(mode)} isBusy={isSubmitting} onPress={submitForm} />
        {mode === 'signIn' ? (
          <Button
            variant="text"
            label={t('forgotPassword')}
            onPress={() => onForgotPassword(form.getValues('email'))}
          />
        ) : (
          <Text variant="secondary" align="center" style={styles.privacyNote}>
            {t('privacyNote')}
          </Text>
        )}
      </View>
    </>
  );
}
