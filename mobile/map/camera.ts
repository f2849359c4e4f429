import type { CameraOptions, LngLatBoundsLike, Map, PointLike } from 'maplibre-gl';

import type { MapInsets, MapScene } from '@/device/mapMessages';
import type { Coordinates } from '@/domain/distance';

/** The tiles have no local streets, so a closer view would show nothing more. */
export const MAX_ZOOM = 12;
export const MAX_BOUNDS: LngLatBoundsLike = [-85.4, 31.6, -74.1, 38.6];

const MARGIN = 24;
const MIN_VISIBLE_HEIGHT = 120;

/** Returns the offset from the map's center to the center of its uncovered area. */
function getVisibleOffset({ top, bottom }: MapInsets): PointLike {
  return [0, (top - bottom) / 2];
}

export function frameCounty(map: Map, { countyBounds, insets }: MapScene, animate: boolean): void {
  const { west, south, east, north } = countyBounds;
  const height = map.getContainer().clientHeight;
  const visibleHeight = Math.max(
    height - insets.top - insets.bottom - 2 * MARGIN,
    MIN_VISIBLE_HEIGHT,
  );
  const verticalPadding = Math.max(height - visibleHeight, 0) / 2;
  map.fitBounds([west, south, east, north], {
    padding: { top: verticalPadding, bottom: verticalPadding, left: MARGIN, right: MARGIN },
    offset: getVisibleOffset(insets),
    animate,
  });
}

export function moveCamera(map: Map, camera: CameraOptions, insets: MapInsets): void {
  map.easeTo({ ...camera, offset: getVisibleOffset(insets) });
}

/** Zooms around the center of the uncovered area. */
export function changeZoom(map: Map, zoomDelta: number, { top, bottom }: MapInsets): void {
  const { clientWidth, clientHeight } = map.getContainer();
  const around = map.unproject([clientWidth / 2, (clientHeight + top - bottom) / 2]);
  map.easeTo({ zoom: map.getZoom() + zoomDelta, around });
}

/** Pans to `point` only if it is off the screen or covered. */
export function revealPoint(map: Map, point: Coordinates, insets: MapInsets): void {
  const { clientWidth, clientHeight } = map.getContainer();
  const { x, y } = map.project(point);
  const isVisible =
    x > MARGIN &&
    x < clientWidth - MARGIN &&
    y > insets.top + 2 * MARGIN &&
    y < clientHeight - insets.bottom - MARGIN;
  if (!isVisible) moveCamera(map, { center: point }, insets);
}
