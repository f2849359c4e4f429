import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKind } from '@/api/errorKind';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

const ICONS = {
  network: 'wifi-off',
  timeout: 'timer-sand',
  rateLimit: 'timer-sand',
  other: 'alert-circle-outline',
} as const satisfies Record<string, IconName>;

export interface RetryableErrorProps {
  error: unknown;
  onRetry?: () => void;
}

/** Fills a screen that has nothing to show because a request failed. */
export function ErrorState({
  error,
  onRetry,
  isRetrying,
  children,
}: RetryableErrorProps & { isRetrying?: boolean; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const kind = getErrorKind(error);
  return (
    <EmptyState
      icon={ICONS[kind]}
      tone="warning"
      title={t(`errors.${kind}.title`)}
      message={t(`errors.${kind}.message`)}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry, isBusy: isRetrying }}
    >
      {children}
    </EmptyState>
  );
}
