import { UNSAVED } from '../savedQueries';

/** How long an unused search or detail stays in memory. Neither is ever saved on the phone. */
export const UNSAVED_GC_TIME_MS = 5 * 60_000;

export const resourceKeys = {
  counties: ['resources', 'county'],
  credits: ['resources', 'credits'],
  details: [UNSAVED, 'resources', 'detail'],
  searches: [UNSAVED, 'resources', 'search'],
} as const;
