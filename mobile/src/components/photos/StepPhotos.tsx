import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { useStepPhotos } from '@/api/photos/useStepPhotos';
import { MAX_STEP_PHOTO_COUNT } from '@/domain/photos';

import { Banner } from '../Banner';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { AddPhotoButtons } from './AddPhotoButtons';
import { PhotoThumbnail } from './PhotoThumbnail';
import { useStyles } from './styles';
import { UploadFailureBanner } from './UploadFailureBanner';

export function StepPhotos({ stepId }: { stepId: string }): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const navigation = useNavigation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { photos, hasLoadError, refetch } = useStepPhotos(stepId);
  const count = photos.length;
  const maxCount = MAX_STEP_PHOTO_COUNT;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('title')}
        right={count > 0 && <Text variant="secondary">{t('count', { count, maxCount })}</Text>}
      />
      <Card style={styles.card}>
        {count === 0 ? (
          <Text variant="secondary">{t('empty')}</Text>
        ) : (
          <View style={styles.grid}>
            {photos.map((photo, index) => (
              <PhotoThumbnail
                key={photo.id}
                photo={photo}
                number={index + 1}
                onPress={() => navigation.navigate('Photo', { stepId, attachmentId: photo.id })}
              />
            ))}
          </View>
        )}
        {hasLoadError && (
          <Banner
            message={t('listError')}
            action={isOnline ? { label: t('common:actions.retry'), onPress: refetch } : undefined}
          />
        )}
        <UploadFailureBanner photos={photos} />
        {count < maxCount ? (
          <AddPhotoButtons stepId={stepId} />
        ) : (
          <Text variant="secondary">{t('full', { maxCount })}</Text>
        )}
      </Card>
    </View>
  );
}
