import type { County } from '@/api/generated/schema';
import type { DirectoryFilters } from '@/domain/directoryResults';

import type { DirectoryCounty } from './useDirectoryCounty';
import type { DirectoryQuery } from './useDirectoryResults';

/** The state that the list view and the map view share. */
export interface Directory {
  county: County;
  selection: DirectoryCounty;
  filters: DirectoryFilters;
  onChangeFilters: (changes: Partial<DirectoryFilters>) => void;
  query: DirectoryQuery;
}
