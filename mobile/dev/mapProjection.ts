import type { MapScene } from '@/device/mapMessages';
import type { MapPin } from '@/device/mapView';
import type { Coordinates } from '@/domain/distance';

/** The ratio of a degree of longitude to one of latitude in North Carolina. */
const LONGITUDE_RATIO = 0.815;
const MARGIN = 32;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Viewport {
  /** Null for the center of the county. */
  center: Coordinates | null;
  magnification: number;
}

export type Projection = (coordinates: Coordinates) => Point;

/** At magnification 1, the county fills the uncovered area. */
export function createProjection(scene: MapScene, size: Size, viewport: Viewport): Projection {
  const { west, south, east, north } = scene.countyBounds;
  const visibleHeight = size.height - scene.insets.top - scene.insets.bottom;
  const center = viewport.center ?? { lat: (south + north) / 2, lng: (west + east) / 2 };
  const scale =
    viewport.magnification *
    Math.min(
      (size.width - 2 * MARGIN) / ((east - west) * LONGITUDE_RATIO),
      Math.max(visibleHeight - MARGIN, 100) / (north - south),
    );
  return ({ lat, lng }) => ({
    x: size.width / 2 + (lng - center.lng) * LONGITUDE_RATIO * scale,
    y: scene.insets.top + visibleHeight / 2 - (lat - center.lat) * scale,
  });
}

export interface Cluster extends Point {
  pins: [MapPin, ...MapPin[]];
}

export function clusterPins(pins: MapPin[], project: Projection, radius: number): Cluster[] {
  const clusters: Cluster[] = [];
  for (const pin of pins) {
    const { x, y } = project(pin);
    const cluster = clusters.find((other) => Math.hypot(other.x - x, other.y - y) < radius);
    if (cluster) cluster.pins.push(pin);
    else clusters.push({ x, y, pins: [pin] });
  }
  return clusters;
}
