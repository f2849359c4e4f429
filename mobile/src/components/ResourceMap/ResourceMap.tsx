import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { County } from '@/api/generated/schema';
import { useDevice } from '@/device/DeviceContext';
import type { MapInsets } from '@/device/mapMessages';
import type { MapCamera, MapPin } from '@/device/mapView';
import { getCountyBounds } from '@/domain/countyOutlines';
import type { Coordinates } from '@/domain/distance';
import { darkMapColors, lightMapColors } from '@/theme/mapColors';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useAppTheme } from '@/theme/useAppTheme';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { LoadingState } from '../LoadingState';
import { Text } from '../Text';
import { useStyles } from './styles';

export const MAP_LOAD_TIMEOUT_MS = 15_000;
/** Larger labels would collide, and MapLibre hides those that do. */
const MAX_LABEL_SCALE = 1.4;

interface ResourceMapProps {
  pins: MapPin[];
  county: County | null;
  selectedPinId: string | null;
  userPosition: Coordinates | null;
  insets: MapInsets;
  onSelectPins: (pinIds: string[]) => void;
  /** Called when the user asks for their position and `userPosition` is null. */
  onLocate: () => void;
  onShowList: () => void;
}

export function ResourceMap({
  onSelectPins,
  onLocate,
  onShowList,
  ...content
}: ResourceMapProps): ReactElement {
  const { county, insets, userPosition } = content;
  const { t } = useTranslation(['map', 'common']);
  const { MapView } = useDevice();
  const { dark } = useAppTheme();
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  const [status, setStatus] = useState<'loading' | 'rendered' | 'failed'>('loading');
  const cameraRef = useRef<MapCamera>(null);
  const isAwaitingPositionRef = useRef(false);

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('failed'), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  useEffect(() => {
    if (!userPosition || !isAwaitingPositionRef.current) return;
    isAwaitingPositionRef.current = false;
    cameraRef.current?.centerOn(userPosition);
  }, [userPosition]);

  function centerOnUser(): void {
    if (userPosition) return cameraRef.current?.centerOn(userPosition);
    isAwaitingPositionRef.current = true;
    onLocate();
  }

  if (status === 'failed') {
    return (
      <View style={styles.map}>
        <ScrollView style={[styles.overlay, insets]} contentContainerStyle={styles.error}>
          <EmptyState
            title={t('error.title')}
            message={isLargeText ? undefined : t('error.message')}
            style={styles.errorState}
          >
            <View style={styles.errorActions}>
              <ButtonRow>
                <Button
                  variant="secondary"
                  label={t('common:actions.retry')}
                  onPress={() => setStatus('loading')}
                />
                <Button label={t('error.showList')} onPress={onShowList} />
              </ButtonRow>
            </View>
          </EmptyState>
        </ScrollView>
      </View>
    );
  }

  return (
    <View style={styles.map}>
      <MapView
        cameraRef={cameraRef}
        scene={{
          ...content,
          countyBounds: getCountyBounds(county),
          colors: dark ? darkMapColors : lightMapColors,
          fontScale: Math.min(fontScale, MAX_LABEL_SCALE),
        }}
        onSelectPins={onSelectPins}
        onRendered={() => setStatus('rendered')}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' ? (
        <View style={[styles.overlay, insets]}>
          <LoadingState label={t('loading')} />
        </View>
      ) : (
        <View pointerEvents="box-none" style={[styles.overlay, insets]}>
          <Text
            testID="capped-text"
            variant="caption"
            maxFontSizeMultiplier={1}
            style={styles.attribution}
          >
            {t('attribution')}
          </Text>
          <View pointerEvents="box-none" style={styles.controls}>
            <IconButton
              variant="floating"
              icon="crosshairs-gps"
              label={t('locate')}
              onPress={centerOnUser}
            />
            <IconButton
              variant="floating"
              icon="plus"
              label={t('zoomIn')}
              onPress={() => cameraRef.current?.zoomIn()}
            />
            <IconButton
              variant="floating"
              icon="minus"
              label={t('zoomOut')}
              onPress={() => cameraRef.current?.zoomOut()}
            />
          </View>
        </View>
      )}
    </View>
  );
}
