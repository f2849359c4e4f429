import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageIntroduction } from '@/components/PageIntroduction';
import { Screen } from '@/components/Screen';
import { useBackInterception } from '@/hooks/useBackInterception';
import type { StackScreenProps } from '@/navigation/routes';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function ResetPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const [email, setEmail] = useState(route.params.email);
  const [isCodeSent, setIsCodeSent] = useState(false);

  useBackInterception(isCodeSent, () => setIsCodeSent(false));

  if (isCodeSent) {
    return (
      <Screen margin="wide" onBack={navigation.goBack}>
        <PageIntroduction
          title={t('reset.codeTitle')}
          message={t('reset.codeMessage', { email })}
        />
        <CodeForm email={email} onSignInFailed={navigation.popToTop} />
      </Screen>
    );
  }
  return (
    <Screen margin="wide" onBack={navigation.goBack}>
      <PageIntroduction title={t('reset.emailTitle')} message={t('reset.emailMessage')} />
      <EmailForm
        initialEmail={email}
        onCodeSent={(recipient) => {
          setEmail(recipient);
          setIsCodeSent(true);
        }}
      />
    </Screen>
  );
}
