import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { ApiError } from '@/api/errors';

import { Banner } from '../Banner';
import { ErrorBanner } from '../ErrorBanner';

/** Says why a change that needs the server cannot be made, or why it failed. */
export function RequestBanner({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation('plan');
  const isOnline = useIsOnline();
  if (!isOnline) return <Banner tone="warning" icon="wifi-off" message={t('needsConnection')} />;
  if (!error) return null;
  const code = error instanceof ApiError ? error.code : null;
  if (code === 'step_limit_reached' || code === 'task_limit_reached') {
    return <Banner tone="error" message={t(`limits.${code}`)} />;
  }
  return <ErrorBanner error={error} />;
}
