import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountDeletion } from '@/api/account/useAccountDeletion';
import { useAccount, useSessionManager } from '@/auth/SessionContext';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { HelpButton } from '@/components/HelpButton';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';

import { useStyles } from './styles';

export function DeletionPendingScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const account = useAccount();
  const sessionManager = useSessionManager();
  const { isSuccess, isFetching, errorUpdateCount, refetch } = useAccountDeletion();

  useEffect(() => {
    if (isSuccess) void sessionManager.erase(account, 'confirmed');
  }, [account, isSuccess, sessionManager]);

  if (errorUpdateCount === 0) {
    return (
      <Screen>
        <EmptyState
          icon="trash-can-outline"
          title={t('deletion.runningTitle')}
          message={t('deletion.runningMessage')}
        >
          <Spinner label={t('deletion.runningTitle')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      right={<HelpButton isCompact />}
      footer={
        <Button label={t('deletion.retry')} isBusy={isFetching} onPress={() => void refetch()} />
      }
    >
      <EmptyState
        icon="delete-clock-outline"
        tone="warning"
        title={t('deletion.pendingTitle')}
        message={t('deletion.pendingMessage')}
        style={styles.state}
      >
        <Banner message={t('deletion.pendingAdvice')} style={styles.advice} />
      </EmptyState>
    </Screen>
  );
}
