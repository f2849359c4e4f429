import { useEffect, useImperativeHandle } from 'react';
import { Pressable } from 'react-native';

import type { MapViewProps } from '@/device/mapView';

/** `outcome` is how loading ends. `pending` never ends. */
export function createFakeMapView(outcome: 'rendered' | 'failed' | 'pending' = 'rendered') {
  const camera = { zoomIn: jest.fn(), zoomOut: jest.fn(), centerOn: jest.fn() };

  function FakeMapView({ scene, cameraRef, onSelectPins, onRendered, onError }: MapViewProps) {
    useImperativeHandle(cameraRef, () => camera);
    useEffect(() => {
      if (outcome === 'rendered') onRendered();
      if (outcome === 'failed') onError();
    }, [onRendered, onError]);
    return scene.pins.map(({ id, name }) => (
      <Pressable
        key={id}
        role="button"
        aria-label={name}
        aria-selected={id === scene.selectedPinId}
        onPress={() => onSelectPins([id])}
      />
    ));
  }

  return Object.assign(FakeMapView, { camera });
}
