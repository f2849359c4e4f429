import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageIntroduction } from '@/components/PageIntroduction';
import { Screen } from '@/components/Screen';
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

  // Android's back button and the iOS swipe return to the email form, as the header's button does.
  usePreventRemove(isCodeSent, ({ data: { action } }) => {
    if (action.type === 'POP_TO_TOP') navigation.dispatch(action);
    else setIsCodeSent(false);
  });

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
