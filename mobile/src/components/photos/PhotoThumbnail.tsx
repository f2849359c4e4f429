import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { usePhotoUri } from '@/api/photos/usePhotoUri';
import type { Photo } from '@/domain/photos';
import { useAppTheme } from '@/theme/useAppTheme';

import { Icon } from '../Icon';
import { joinLabels } from '../joinLabels';
import { ScalePressable } from '../ScalePressable';
import { Spinner } from '../Spinner';
import { useStyles } from './styles';

type ThumbnailStatus = 'notSent' | 'sending' | 'notLoaded' | 'loading';

interface PhotoThumbnailProps {
  photo: Photo;
  /** The 1-based position in the step. */
  number: number;
  onPress: () => void;
}

function StatusBadge({ status }: { status: ThumbnailStatus }): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {status === 'notSent' && <Icon name="cloud-off-outline" color={colors.warning} />}
      {status === 'notLoaded' && <Icon name="image-off-outline" />}
      {(status === 'sending' || status === 'loading') && <Spinner />}
    </View>
  );
}

export function PhotoThumbnail({ photo, number, onPress }: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { data: uri, isError } = usePhotoUri(photo);

  function getStatus(): ThumbnailStatus | undefined {
    if (!photo.isSent) return photo.failure ? 'notSent' : 'sending';
    if (!uri) return isError ? 'notLoaded' : 'loading';
  }

  const status = getStatus();
  return (
    <View style={styles.cell}>
      <ScalePressable
        aria-label={joinLabels(t('open', { number }), status && t(status))}
        onPress={onPress}
        style={styles.thumbnail}
      >
        {uri && <Image aria-hidden source={{ uri }} resizeMethod="resize" style={styles.image} />}
        {status && <StatusBadge status={status} />}
      </ScalePressable>
    </View>
  );
}
