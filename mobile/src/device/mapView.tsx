import { useAssets } from 'expo-asset';
import {
  type ComponentType,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import type { Coordinates } from '@/domain/distance';

import mapPage from '../../map/dist/map.html';
import type { MapCommand, MapEvent, MapScene, PagePin } from './mapMessages';

export interface MapPin extends PagePin {
  name: string;
}

export interface MapCamera {
  zoomIn(): void;
  zoomOut(): void;
  centerOn(center: Coordinates): void;
}

export interface MapViewProps {
  scene: Omit<MapScene, 'pins'> & { pins: MapPin[] };
  cameraRef: Ref<MapCamera>;
  /** `pinIds` is empty for a press on the background, and has several ids for a shared address. */
  onSelectPins(pinIds: string[]): void;
  onRendered(): void;
  onError(): void;
}

export type MapView = ComponentType<MapViewProps>;

function serializeScene(scene: MapViewProps['scene']): string {
  const pins = scene.pins.map(({ id, category, lat, lng }) => ({ id, category, lat, lng }));
  return JSON.stringify({ type: 'setScene', scene: { ...scene, pins } } satisfies MapCommand);
}

/** Shows the bundled MapLibre page of mobile/map. */
export const NativeMapView: MapView = ({ scene, cameraRef, onSelectPins, onRendered, onError }) => {
  const webViewRef = useRef<WebView<object>>(null);
  const [isListening, setIsListening] = useState(false);
  const [assets, assetError] = useAssets(mapPage);
  const pageUri = assets?.[0]?.localUri;
  const sceneMessage = serializeScene(scene);

  useEffect(() => {
    if (isListening) webViewRef.current?.postMessage(sceneMessage);
  }, [isListening, sceneMessage]);

  useEffect(() => {
    if (assetError) onError();
  }, [assetError, onError]);

  useImperativeHandle(cameraRef, () => {
    const postCommand = (command: MapCommand): void =>
      webViewRef.current?.postMessage(JSON.stringify(command));
    return {
      zoomIn: () => postCommand({ type: 'zoomIn' }),
      zoomOut: () => postCommand({ type: 'zoomOut' }),
      centerOn: (center) => postCommand({ type: 'centerOn', center }),
    };
  }, []);

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    const event: MapEvent = JSON.parse(nativeEvent.data);
    switch (event.type) {
      case 'listening':
        return setIsListening(true);
      case 'rendered':
        return onRendered();
      case 'failed':
        return onError();
      case 'selectPins':
        return onSelectPins(event.pinIds);
    }
  }

  if (!pageUri) return null;
  return (
    <WebView<object>
      ref={webViewRef}
      source={{ uri: pageUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowingReadAccessToURL={pageUri}
      scrollEnabled={false}
      overScrollMode="never"
      style={styles.webView}
      onMessage={handleMessage}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
};

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
