import { useDeferredValue } from 'react';

import { useIsOnline } from '@/api/connectivity';
import type { County, Resource } from '@/api/generated/schema';
import { useCountyResources } from '@/api/resources/useCountyResources';
import { useResourceSearch } from '@/api/resources/useResourceSearch';
import {
  buildDirectoryResults,
  type DirectoryFilters,
  type DirectoryResults,
  filterResources,
} from '@/domain/directoryResults';
import type { Coordinates } from '@/domain/distance';
import { findCoordinatedEntry } from '@/domain/resources';
import { searchResources } from '@/domain/resourceSearch';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 280;

export interface DirectoryQuery {
  /** Undefined while there is nothing to show yet, or after `error`. */
  results: DirectoryResults | undefined;
  isSearch: boolean;
  coordinatedEntry: Resource | undefined;
  /** When the shown copy was fetched, if the server cannot be reached now. */
  savedCopyTimeMs: number | null;
  /** Set only when the county has no saved copy. */
  error: Error | null;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** Filters the county's saved copy at once. The server's search replaces it when it arrives. */
export function useDirectoryResults(
  county: County,
  filters: DirectoryFilters,
  position: Coordinates | null,
): DirectoryQuery {
  const isOnline = useIsOnline();
  // Deferred, so that rendering the results does not delay the next keystroke.
  const text = useDeferredValue(filters.text.trim());
  const isSearch = text !== '';
  const isTyping = useDebouncedValue(text, SEARCH_DELAY_MS) !== text;
  const list = useCountyResources(county);
  const isEnabled = isSearch && isOnline && !isTyping;
  const search = useResourceSearch(county, { ...filters, text }, { isEnabled });

  const countyResources = list.data;
  const matches =
    isSearch && countyResources
      ? (search.data ?? searchResources(filterResources(countyResources, filters), text))
      : null;
  const isAwaitingMatches = isOnline && search.isPending && matches?.length === 0;
  const isUnreachable = !isOnline || list.isError || search.isError;

  return {
    results:
      countyResources && !isAwaitingMatches
        ? buildDirectoryResults({ county, countyResources, matches, filters, position })
        : undefined,
    isSearch,
    coordinatedEntry: findCoordinatedEntry(countyResources ?? []),
    savedCopyTimeMs: countyResources && isUnreachable ? list.dataUpdatedAt : null,
    error: countyResources ? null : list.error,
    isFetching: list.isFetching,
    refetch: () => Promise.all([list.refetch(), isEnabled && search.refetch()]),
  };
}
