import { decode } from '@googlemaps/polyline-codec';

import type { County } from '@/api/generated/schema';

import encodedOutlines from './countyOutlines.json';
import type { Coordinates } from './distance';

// Must equal PRECISION in scripts/map-data/printOutlines.js.
const POLYLINE_PRECISION = 4;

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** One polygon. A county with islands has several. */
export interface Outline {
  /** Null for land of a neighboring state. */
  county: County | null;
  bounds: Bounds;
  /** The closed ring as an encoded polyline, so that loading this module parses no vertex. */
  polyline: string;
}

export const OUTLINES = encodedOutlines as readonly Outline[];

export function decodeOutline(outline: Outline): Coordinates[] {
  return decode(outline.polyline, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));
}

/** Returns the bounding box of `county`, or of North Carolina when `county` is null. */
export function getCountyBounds(county: County | null): Bounds {
  const allBounds = OUTLINES.filter((outline) =>
    county ? outline.county === county : outline.county !== null,
  ).map((outline) => outline.bounds);
  return {
    west: Math.min(...allBounds.map((bounds) => bounds.west)),
    south: Math.min(...allBounds.map((bounds) => bounds.south)),
    east: Math.max(...allBounds.map((bounds) => bounds.east)),
    north: Math.max(...allBounds.map((bounds) => bounds.north)),
  };
}
