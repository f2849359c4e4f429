import { convertDistance, getDistance } from 'geolib';

/** A point in WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

/** A measured point. The true point is probably within `accuracyMeters` of it. */
export interface Position extends Coordinates {
  accuracyMeters: number;
}

/** Returns the straight-line distance, which is shorter than any route. */
export function getDistanceMiles(from: Coordinates, to: Coordinates): number {
  return convertDistance(getDistance(from, to), 'mi');
}
