import { getDistanceFromLine, isPointInPolygon } from 'geolib';

import type { County } from '@/api/generated/schema';

import { type Bounds, decodeOutline, type Outline, OUTLINES } from './countyOutlines';
import type { Coordinates, Position } from './distance';

/** Allowance for the error of the outlines, which are not survey data. */
const OUTLINE_ERROR_METERS = 100;
/** The outlines omit water. A point on a bridge, ferry or small island takes the nearest county. */
const MAX_OFFSHORE_METERS = 8_000;
const METERS_PER_LATITUDE_DEGREE = 111_000;

export type CountyLookup =
  | { status: 'found'; county: County }
  /** `counties` is ordered by distance, and `county` is its first element. */
  | { status: 'uncertain'; county: County; counties: County[] }
  | { status: 'outside' };

/** Returns the box that extends `radiusMeters` from `point` in each direction. */
function getSearchBounds({ lat, lng }: Coordinates, radiusMeters: number): Bounds {
  const latRadius = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return {
    west: lng - lngRadius,
    south: lat - latRadius,
    east: lng + lngRadius,
    north: lat + latRadius,
  };
}

function getSegmentBounds(start: Coordinates, end: Coordinates): Bounds {
  return {
    west: Math.min(start.lng, end.lng),
    south: Math.min(start.lat, end.lat),
    east: Math.max(start.lng, end.lng),
    north: Math.max(start.lat, end.lat),
  };
}

function hasOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    first.east >= second.west &&
    first.south <= second.north &&
    first.north >= second.south
  );
}

/** Returns 0 inside `outline`, and Infinity when none of its segments enters `searchBounds`. */
function getDistanceToOutline(point: Coordinates, outline: Outline, searchBounds: Bounds): number {
  const ring = decodeOutline(outline);
  if (isPointInPolygon(point, ring)) return 0;
  return ring.reduce((minDistance, end, index) => {
    const start = ring[index - 1] ?? end;
    return hasOverlap(getSegmentBounds(start, end), searchBounds)
      ? Math.min(minDistance, getDistanceFromLine(point, start, end))
      : minDistance;
  }, Infinity);
}

/** Returns the outlines within `radiusMeters` of `point`, nearest first. */
function findOutlinesNear(
  point: Coordinates,
  radiusMeters: number,
): { county: County | null; distanceMeters: number }[] {
  const searchBounds = getSearchBounds(point, radiusMeters);
  return OUTLINES.filter(({ bounds }) => hasOverlap(bounds, searchBounds))
    .map((outline) => ({
      county: outline.county,
      distanceMeters: getDistanceToOutline(point, outline, searchBounds),
    }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** The result is `uncertain` when another county or state lies within the position's accuracy. */
export function findCounty(position: Position): CountyLookup {
  const errorMeters = position.accuracyMeters + OUTLINE_ERROR_METERS;
  let outlines = findOutlinesNear(position, errorMeters);
  if (outlines.length === 0) {
    const coast = findOutlinesNear(position, MAX_OFFSHORE_METERS);
    const maxDistanceMeters = (coast[0]?.distanceMeters ?? 0) + errorMeters;
    outlines = coast.filter(({ distanceMeters }) => distanceMeters <= maxDistanceMeters);
  }

  const candidates = [...new Set(outlines.map((outline) => outline.county))];
  const counties = candidates.filter((candidate) => candidate !== null);
  const [county] = counties;
  if (!county) return { status: 'outside' };
  if (candidates.length === 1) return { status: 'found', county };
  return { status: 'uncertain', county, counties };
}
