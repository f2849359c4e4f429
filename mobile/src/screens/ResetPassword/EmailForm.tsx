import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import type { ResetCodeRequest } from '@/api/generated/schema';
import { emailSchema } from '@/auth/credentialSchemas';
import { useAuthRequests } from '@/auth/useAuthRequests';
import { useCredentialForm } from '@/auth/useCredentialForm';
import { Button } from '@/components/Button';
import { EmailField } from '@/components/EmailField';
import { ErrorBanner } from '@/components/ErrorBanner';

const schema = z.object({ email: emailSchema });

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const { requestResetCode } = useAuthRequests();
  const { form, submitForm, isSubmitting, requestError } = useCredentialForm<ResetCodeRequest>(
    { resolver: zodResolver(schema), defaultValues: { email: initialEmail } },
    async ({ email }) => {
      await requestResetCode(email);
      onCodeSent(email);
    },
  );
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {requestError !== null && <ErrorBanner error={requestError} onRetry={submitForm} />}
      <Button label={t('reset.sendCode')} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}
