import type { Feature, FeatureCollection } from 'geojson';
import type { LayerSpecification, SourceSpecification } from 'maplibre-gl';

import type { MapScene, PagePin } from '@/device/mapMessages';
import type { Coordinates } from '@/domain/distance';

import { BOLD_FONT } from './baseLayers';
import { MAX_ZOOM } from './camera';
import type { MarkerImage } from './markerImages';

export const PIN_SOURCE = 'pins';
export const PRESSABLE_LAYERS = ['selected-pin', 'clusters', 'pins'];

const PIN_RADIUS = 15;
const SELECTED_PIN_RADIUS = 22;
const CLUSTER_RADIUS = 17;

const toImageId = (image: MarkerImage): string => JSON.stringify(image);

function toFeature({ lat, lng }: Coordinates, properties: object = {}): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}

function toCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function buildMarkerSources(scene: MapScene): Record<string, SourceSpecification> {
  const { pins, selectedPinId, userPosition, colors } = scene;
  const toPinFeature = (pin: PagePin, radius: number): Feature =>
    toFeature(pin, {
      id: pin.id,
      imageId: toImageId({
        radius,
        color: colors.pins[pin.category],
        contentColor: colors.onMarker,
        category: pin.category,
      }),
    });
  const selectedPins = pins.filter((pin) => pin.id === selectedPinId);

  return {
    [PIN_SOURCE]: {
      type: 'geojson',
      data: toCollection(pins.map((pin) => toPinFeature(pin, PIN_RADIUS))),
      cluster: true,
      clusterRadius: 40,
      // Resources that share an address stay one cluster at every zoom level.
      clusterMaxZoom: MAX_ZOOM,
    },
    'selected-pin': {
      type: 'geojson',
      data: toCollection(selectedPins.map((pin) => toPinFeature(pin, SELECTED_PIN_RADIUS))),
    },
    user: { type: 'geojson', data: toCollection(userPosition ? [toFeature(userPosition)] : []) },
  };
}

export function buildMarkerLayers({ colors }: MapScene): LayerSpecification[] {
  return [
    {
      id: 'user-halo',
      type: 'circle',
      source: 'user',
      paint: { 'circle-radius': 26, 'circle-color': colors.highlight, 'circle-opacity': 0.2 },
    },
    {
      id: 'pins',
      type: 'symbol',
      source: PIN_SOURCE,
      filter: ['!', ['has', 'cluster']],
      layout: { 'icon-image': ['get', 'imageId'], 'icon-allow-overlap': true },
    },
    {
      id: 'clusters',
      type: 'symbol',
      source: PIN_SOURCE,
      filter: ['has', 'cluster'],
      layout: {
        'icon-image': [
          'literal',
          toImageId({
            radius: CLUSTER_RADIUS,
            color: colors.cluster,
            contentColor: colors.onMarker,
          }),
        ],
        'icon-allow-overlap': true,
        'text-field': ['get', 'point_count_abbreviated'],
        'text-font': BOLD_FONT,
        'text-size': 14,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': colors.onMarker },
    },
    {
      id: 'user',
      type: 'circle',
      source: 'user',
      paint: {
        'circle-radius': 7,
        'circle-color': colors.highlight,
        'circle-stroke-color': colors.onMarker,
        'circle-stroke-width': 3,
      },
    },
    {
      id: 'selected-pin',
      type: 'symbol',
      source: 'selected-pin',
      layout: { 'icon-image': ['get', 'imageId'], 'icon-allow-overlap': true },
    },
  ];
}
