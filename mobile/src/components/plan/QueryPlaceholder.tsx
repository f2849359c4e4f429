import type { ReactElement } from 'react';

import type { PlanQueryResult } from '@/api/plans/planQueries';

import { ErrorState } from '../ErrorState';
import { SkeletonRows } from '../SkeletonRows';

interface QueryPlaceholderProps {
  query: PlanQueryResult<unknown>;
}

/** Takes the position of data that has no saved copy, while it loads or after it failed to. */
export function QueryPlaceholder({ query }: QueryPlaceholderProps): ReactElement {
  if (!query.error) return <SkeletonRows rowHeight={104} />;
  return (
    <ErrorState
      error={query.error}
      isRetrying={query.isFetching}
      onRetry={() => void query.refetch()}
    />
  );
}
