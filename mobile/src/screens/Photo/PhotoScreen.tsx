import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePhotoUri } from '@/api/photos/usePhotoUri';
import { useStepPhotos } from '@/api/photos/useStepPhotos';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { LoadingState } from '@/components/LoadingState';
import { UploadFailureBanner } from '@/components/photos/UploadFailureBanner';
import { Screen } from '@/components/Screen';
import type { Photo } from '@/domain/photos';
import type { StackScreenProps } from '@/navigation/routes';

import { DeletePhotoButton } from './DeletePhotoButton';
import { useStyles } from './styles';
import { ZoomableImage } from './ZoomableImage';

function PhotoViewer({ photo, label }: { photo: Photo; label: string }): ReactElement {
  const { t } = useTranslation('photos');
  const { data: uri, error, refetch } = usePhotoUri(photo);
  if (uri) return <ZoomableImage uri={uri} label={label} />;
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  return <LoadingState label={t('loading')} />;
}

export function PhotoScreen({ navigation, route }: StackScreenProps<'Photo'>): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { photos } = useStepPhotos(route.params.stepId);
  const index = photos.findIndex(({ id }) => id === route.params.attachmentId);
  const photo = photos[index];
  const closeScreen = (): void => navigation.goBack();

  if (!photo) {
    return (
      <Screen onBack={closeScreen} backIcon="close">
        <EmptyState icon="image-off-outline" title={t('missing')} message={t('missingMessage')} />
      </Screen>
    );
  }

  function renderPagerButton(direction: 'previous' | 'next', target?: Photo): ReactElement {
    return (
      <IconButton
        icon={direction === 'next' ? 'chevron-right' : 'chevron-left'}
        label={t(direction)}
        disabled={!target}
        onPress={() => navigation.setParams({ attachmentId: target?.id })}
      />
    );
  }

  const title = t('name', { number: index + 1, count: photos.length });
  return (
    <Screen
      title={title}
      onBack={closeScreen}
      backIcon="close"
      isScrollable={false}
      right={<DeletePhotoButton photo={photo} onDeleted={closeScreen} />}
      header={
        photo.failure && (
          <View style={styles.banner}>
            <UploadFailureBanner photos={[photo]} />
          </View>
        )
      }
      footer={
        photos.length > 1 && (
          <View style={styles.pager}>
            {renderPagerButton('previous', photos[index - 1])}
            {renderPagerButton('next', photos[index + 1])}
          </View>
        )
      }
    >
      <PhotoViewer key={photo.id} photo={photo} label={title} />
    </Screen>
  );
}
