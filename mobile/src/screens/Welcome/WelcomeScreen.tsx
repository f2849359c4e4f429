import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useSessionState } from '@/auth/SessionContext';
import { Banner } from '@/components/Banner';
import { HelpButton } from '@/components/HelpButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { WrapRow } from '@/components/WrapRow';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { StackScreenProps } from '@/navigation/routes';

import { CredentialsForm } from './CredentialsForm';
import { EraseDataButton } from './EraseDataButton';
import { useStyles } from './styles';
import { WelcomeHero } from './WelcomeHero';

/** In a shorter window, the illustration would push the main button below the fold. */
const MIN_ILLUSTRATED_HEIGHT = 760;

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isNarrow = useIsNarrowLayout();
  const session = useSessionState();
  const hasExpired = session.status === 'signedOut' && session.hasExpired;
  const deletion = session.status === 'signedOut' ? session.deletion : undefined;
  return (
    <Screen margin="wide">
      <View style={styles.introduction}>
        <WrapRow style={styles.titleRow}>
          <Text variant={isNarrow ? 'headline' : 'display'}>{t('common:appName')}</Text>
          <HelpButton isCompact />
        </WrapRow>
        <Text color="onSurfaceVariant">{t('promise')}</Text>
      </View>
      {hasExpired && (
        <Banner title={t('sessionExpired.title')} message={t('sessionExpired.message')} />
      )}
      {deletion && (
        <Banner
          tone={deletion === 'confirmed' ? 'success' : 'info'}
          message={t(`deletion.${deletion}`)}
        />
      )}
      {!hasExpired && !deletion && height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <WelcomeHero />}
      <CredentialsForm
        initialMode={hasExpired ? 'signIn' : 'signUp'}
        onForgotPassword={(email) => navigation.navigate('ResetPassword', { email })}
      />
      {hasExpired && <EraseDataButton />}
    </Screen>
  );
}
