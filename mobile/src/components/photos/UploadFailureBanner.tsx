import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { retryUploads } from '@/api/photos/photoCache';
import { useAccount } from '@/auth/SessionContext';
import type { Photo } from '@/domain/photos';

import { Banner } from '../Banner';

const MESSAGE_KEYS = {
  network: 'connection',
  timeout: 'connection',
  attachment_limit_reached: 'attachment_limit_reached',
  storage_limit_reached: 'storage_limit_reached',
  file_too_large: 'file_too_large',
  request_too_large: 'file_too_large',
  too_many_pixels: 'too_many_pixels',
  not_an_image: 'not_an_image',
} as const;

const hasMessage = (code: string): code is keyof typeof MESSAGE_KEYS => code in MESSAGE_KEYS;

/** Explains the first failed upload among `photos`, and retries all that failed. */
export function UploadFailureBanner({ photos }: { photos: Photo[] }): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const account = useAccount();
  const failedIds = photos.filter(({ failure }) => failure).map(({ id }) => id);
  const failure = photos.find(({ id }) => id === failedIds[0])?.failure;
  if (!failure) return null;

  const messageKey = hasMessage(failure.code) ? MESSAGE_KEYS[failure.code] : 'other';
  return (
    <Banner
      tone={failure.isRefusal ? 'error' : 'warning'}
      icon="cloud-off-outline"
      title={t('uploadErrors.title', { count: failedIds.length })}
      message={t(`uploadErrors.${messageKey}`)}
      action={{
        label: t('common:actions.retry'),
        onPress: () => retryUploads(account, ({ id }) => failedIds.includes(id)),
      }}
    />
  );
}
