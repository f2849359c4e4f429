import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/useProfile';
import { useSessionManager } from '@/auth/SessionContext';
import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { HelpButton } from '@/components/HelpButton';
import { Screen } from '@/components/Screen';
import { SkeletonRows } from '@/components/SkeletonRows';

/** Shown after a sign-in, until the phone has a saved copy of the profile. */
export function ProfileLoadingScreen(): ReactElement {
  const { t } = useTranslation(['common', 'auth']);
  const { error, refetch } = useProfile();
  const sessionManager = useSessionManager();
  return (
    <Screen title={t('appName')} right={<HelpButton isCompact />}>
      {error ? (
        <ErrorState error={error} onRetry={() => void refetch()}>
          <Button
            variant="text"
            label={t('auth:signOut')}
            onPress={() => void sessionManager.signOut()}
          />
        </ErrorState>
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
