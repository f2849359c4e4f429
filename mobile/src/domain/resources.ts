import { subYears } from 'date-fns/subYears';

import type { County, Resource } from '@/api/generated/schema';

import { type CalendarDate, parseCalendarDate, toCalendarDate } from './calendarDate';
import { type Coordinates, getDistanceMiles } from './distance';

/** True when the listing is undated, or was verified more than 12 months before `today`. */
export function isOutdated({ verifiedAt }: Resource, today: CalendarDate): boolean {
  return verifiedAt === null || verifiedAt < toCalendarDate(subYears(parseCalendarDate(today), 1));
}

export function getCoordinates({ lat, lng }: Resource): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function getResourceDistance(
  resource: Resource,
  position: Coordinates | null,
): number | null {
  const coordinates = getCoordinates(resource);
  return position && coordinates && getDistanceMiles(position, coordinates);
}

export function isInServiceArea(resource: Resource, county: County): boolean {
  return resource.isStatewide || resource.serviceCounties.includes(county);
}

/** Returns the text to give a map app, or null when the listing has no known location. */
export function getDestination(resource: Resource): string | null {
  const coordinates = getCoordinates(resource);
  // The same street name exists in many towns, so an address without a city is not used.
  if (resource.address && resource.city) return resource.address;
  return coordinates && `${coordinates.lat},${coordinates.lng}`;
}

export function getDirectionsUrl(destination: string, platform: string): string {
  const query = encodeURIComponent(destination);
  return platform === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`;
}

const SHELTER_TYPES: readonly Resource['resourceType'][] = [
  'emergency_shelter',
  'transitional_housing',
  'veteran_housing',
];

export function isShelterWithoutPhone(resource: Resource): boolean {
  return resource.phone === null && SHELTER_TYPES.includes(resource.resourceType);
}

/** Returns the phone line that places people in shelters, from one county's resources. */
export function findCoordinatedEntry(countyResources: readonly Resource[]): Resource | undefined {
  return countyResources.find(
    ({ resourceType, phone }) => resourceType === 'coordinated_entry' && phone !== null,
  );
}
