import type { Point as PointGeometry } from 'geojson';
import type { GeoJSONSource, Map, MapGeoJSONFeature, Point } from 'maplibre-gl';

import type { MapInsets } from '@/device/mapMessages';

import { MAX_ZOOM, moveCamera } from './camera';
import { PIN_SOURCE, PRESSABLE_LAYERS } from './markerLayers';

/** Extends a pin's 34 px image to a 48 px target. */
const HIT_SLOP = 7;

function getLngLat(feature: MapGeoJSONFeature): [number, number] {
  return (feature.geometry as PointGeometry).coordinates as [number, number];
}

function findNearestMarker(map: Map, point: Point): MapGeoJSONFeature | undefined {
  const getDistance = (feature: MapGeoJSONFeature) => map.project(getLngLat(feature)).dist(point);
  return map
    .queryRenderedFeatures(
      [
        [point.x - HIT_SLOP, point.y - HIT_SLOP],
        [point.x + HIT_SLOP, point.y + HIT_SLOP],
      ],
      { layers: PRESSABLE_LAYERS },
    )
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Returns the ids of the pins at `point`, or null after zooming into a cluster that can split. */
export async function handlePress(
  map: Map,
  point: Point,
  insets: MapInsets,
): Promise<string[] | null> {
  const marker = findNearestMarker(map, point);
  const source = map.getSource<GeoJSONSource>(PIN_SOURCE);
  if (!marker || !source) return [];
  if (!marker.properties.cluster) return [marker.properties.id];

  const { cluster_id: clusterId, point_count: pinCount } = marker.properties;
  const zoom = await source.getClusterExpansionZoom(clusterId);
  if (zoom <= MAX_ZOOM) {
    moveCamera(map, { center: getLngLat(marker), zoom }, insets);
    return null;
  }
  const pins = await source.getClusterLeaves(clusterId, pinCount, 0);
  return pins.map((pin) => pin.properties?.id);
}
