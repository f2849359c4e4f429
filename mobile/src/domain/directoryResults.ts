import type { Category, County, Resource } from '@/api/generated/schema';

import type { Coordinates } from './distance';
import { getResourceDistance } from './resources';

export interface DirectoryFilters {
  text: string;
  category: Category | null;
  isVeteranOnly: boolean;
}

export interface DirectoryEntry {
  resource: Resource;
  distanceMiles: number | null;
}

export interface DirectoryResults {
  /** The resources located in the county or, for a search, every match. */
  primary: DirectoryEntry[];
  /** Resources that serve the county from elsewhere. */
  serving: DirectoryEntry[];
}

export const NO_FILTERS: DirectoryFilters = { text: '', category: null, isVeteranOnly: false };

export function filterResources(
  resources: readonly Resource[],
  { category, isVeteranOnly }: Omit<DirectoryFilters, 'text'>,
): Resource[] {
  return resources.filter(
    ({ categories, veteranFocused }) =>
      (category === null || categories.includes(category)) && (!isVeteranOnly || veteranFocused),
  );
}

/** Sorts by relevance, usefulness and distance. Ties keep the order of `resources`. */
function toSortedEntries(resources: Resource[], position: Coordinates | null): DirectoryEntry[] {
  return resources
    .map((resource) => ({ resource, distanceMiles: getResourceDistance(resource, position) }))
    .sort(
      (left, right) =>
        (right.resource.relevance ?? 0) - (left.resource.relevance ?? 0) ||
        left.resource.typeRank - right.resource.typeRank ||
        (left.distanceMiles ?? Number.MAX_VALUE) - (right.distanceMiles ?? Number.MAX_VALUE),
    );
}

export function buildDirectoryResults({
  county,
  countyResources,
  matches,
  filters,
  position,
}: {
  county: County;
  countyResources: readonly Resource[];
  /** The search results, or null when there is no search text. */
  matches: Resource[] | null;
  filters: DirectoryFilters;
  position: Coordinates | null;
}): DirectoryResults {
  // Matches are not split into groups: the best one may be a statewide crisis line.
  if (matches?.length) return { primary: toSortedEntries(matches, position), serving: [] };

  const filtered = filterResources(countyResources, filters);
  const primary = matches ?? filtered.filter((resource) => resource.county === county);
  const isBasedElsewhere = (resource: Resource): boolean => resource.county !== county;
  let serving = filtered.filter(isBasedElsewhere);
  if (primary.length === 0 && serving.length === 0) {
    const widerFilters = { ...filters, isVeteranOnly: false };
    serving = filterResources(countyResources, widerFilters).filter(isBasedElsewhere);
  }
  return {
    primary: toSortedEntries(primary, position),
    serving: toSortedEntries(serving, position),
  };
}
