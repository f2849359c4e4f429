import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { changePassword } from '@/api/account/changePassword';
import type { PasswordChangeRequest } from '@/api/generated/schema';
import { currentPasswordSchema, newPasswordSchema } from '@/auth/credentialSchemas';
import { useAccount } from '@/auth/SessionContext';
import { useCredentialForm } from '@/auth/useCredentialForm';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import type { StackScreenProps } from '@/navigation/routes';

const schema = z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const { api } = useAccount();
  const { showToast } = useToast();
  const { form, submitForm, isSubmitting, requestError } = useCredentialForm<PasswordChangeRequest>(
    { resolver: zodResolver(schema), defaultValues: { currentPassword: '', newPassword: '' } },
    async (passwords) => {
      await changePassword(api, passwords);
      showToast({ message: t('auth:reset.changed') });
      if (navigation.isFocused()) navigation.goBack();
    },
  );

  return (
    <Screen
      title={t('password.title')}
      margin="form"
      onBack={navigation.goBack}
      footer={<Button label={t('password.submit')} isBusy={isSubmitting} onPress={submitForm} />}
    >
      {requestError !== null && <ErrorBanner error={requestError} />}
      <Text color="onSurfaceVariant">{t('password.message')}</Text>
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        hint={t('password.forgotten')}
        isPassword
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t('password.new')}
        hint={t('auth:passwordHint')}
        isPassword
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
