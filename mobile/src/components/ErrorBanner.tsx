import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKind } from '@/api/errorKind';

import { Banner } from './Banner';
import type { RetryableErrorProps } from './ErrorState';

/** Reports a failed request inside a form or above content that stays visible. */
export function ErrorBanner({ error, onRetry }: RetryableErrorProps): ReactElement {
  const { t } = useTranslation();
  const kind = getErrorKind(error);
  return (
    <Banner
      tone="error"
      title={t(`errors.${kind}.title`)}
      message={t(`errors.${kind}.message`)}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
