import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { getErrorKind } from '@/api/errorKind';
import { newPasswordSchema, resetCodeSchema } from '@/auth/credentialSchemas';
import { useAuthRequests } from '@/auth/useAuthRequests';
import { useCredentialForm } from '@/auth/useCredentialForm';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormTextField } from '@/components/FormTextField';
import { useToast } from '@/components/Toast';

const schema = z.object({ code: resetCodeSchema, password: newPasswordSchema });
type Values = z.infer<typeof schema>;

interface CodeFormProps {
  email: string;
  /** Called when the password was changed but the sign-in that follows failed. */
  onSignInFailed: () => void;
}

function ResendButton({ email, onSent }: { email: string; onSent: () => void }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { requestResetCode } = useAuthRequests();
  const { showToast } = useToast();
  const [isSending, setIsSending] = useState(false);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    const message = await requestResetCode(email).then(
      () => {
        onSent();
        return t('reset.resent');
      },
      (error) => t(`common:errors.${getErrorKind(error)}.title`),
    );
    setIsSending(false);
    showToast({ message });
  }

  return (
    <Button
      variant="text"
      label={t('reset.resend')}
      isBusy={isSending}
      onPress={() => void resendCode()}
    />
  );
}

export function CodeForm({ email, onSignInFailed }: CodeFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const { confirmReset, signIn } = useAuthRequests();
  const { showToast } = useToast();

  async function resetPassword({ code, password }: Values): Promise<void> {
    await confirmReset({ email, code, password });
    // The code is spent, so a failed sign-in must not lead to a retry of this form.
    try {
      await signIn({ email, password });
      showToast({ message: t('reset.changed') });
    } catch {
      showToast({ message: t('reset.changedSignIn') });
      onSignInFailed();
    }
  }

  const { form, submitForm, isSubmitting, requestError } = useCredentialForm<Values>(
    { resolver: zodResolver(schema), defaultValues: { code: '', password: '' } },
    resetPassword,
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label={t('reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('reset.newPassword')}
        hint={t('passwordHint')}
        isPassword
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {requestError !== null && <ErrorBanner error={requestError} onRetry={submitForm} />}
      <Button label={t('reset.submit')} isBusy={isSubmitting} onPress={submitForm} />
      <ResendButton email={email} onSent={() => form.resetField('code')} />
    </>
  );
}
