import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ErrorState';
import { HelpButton } from '@/components/HelpButton';
import { Screen } from '@/components/Screen';

function RenderErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canGoBack = useNavigationState(({ type, index }) => type === 'stack' && index > 0);
  return (
    <Screen
      title={t('appName')}
      onBack={canGoBack ? navigation.goBack : undefined}
      right={<HelpButton isCompact />}
    >
      <ErrorState error={error} onRetry={() => resetErrorBoundary()} />
    </Screen>
  );
}

/** Confines a render error to its screen. Uncaught, it would end the app's process. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>;
}
