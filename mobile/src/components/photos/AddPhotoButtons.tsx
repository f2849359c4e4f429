import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAddPhoto } from '@/api/photos/useAddPhoto';
import { useDevice } from '@/device/DeviceContext';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { useStyles } from './styles';

const BUTTONS = [
  { source: 'camera', labelKey: 'take', icon: 'camera-outline' },
  { source: 'library', labelKey: 'choose', icon: 'image-outline' },
] as const;

export function AddPhotoButtons({ stepId }: { stepId: string }): ReactElement {
  const { t } = useTranslation('photos');
  const { links } = useDevice();
  const styles = useStyles();
  const { mutate: addPhoto, data: outcome, variables, isPending, isError } = useAddPhoto(stepId);

  return (
    <>
      {outcome === 'cameraDenied' && (
        <Banner
          tone="warning"
          message={t('addErrors.cameraDenied')}
          action={{ label: t('addErrors.openSettings'), onPress: () => void links.openSettings() }}
        />
      )}
      {outcome === 'unreadable' && <Banner tone="error" message={t('addErrors.unreadable')} />}
      {isError && <Banner tone="error" message={t('addErrors.notStored')} />}
      <View style={styles.actions}>
        {BUTTONS.map(({ source, labelKey, icon }) => (
          <Button
            key={source}
            variant="tonal"
            isCompact
            icon={icon}
            label={t(labelKey)}
            isBusy={isPending && variables === source}
            disabled={isPending && variables !== source}
            onPress={() => addPhoto(source)}
            style={styles.action}
          />
        ))}
      </View>
    </>
  );
}
