import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listSavedCounties } from '@/api/resources/useCountyResources';
import { useAccount } from '@/auth/SessionContext';
import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';

import type { Directory } from './types';

/** Shown when the county has no saved copy. It offers the counties that have one. */
export function LoadError({ directory }: { directory: Directory }): ReactElement {
  const { t } = useTranslation('directory');
  const { queryClient } = useAccount();
  const { query, selection } = directory;
  return (
    <ErrorState
      error={query.error}
      isRetrying={query.isFetching}
      onRetry={() => void query.refetch()}
    >
      {listSavedCounties(queryClient).map((county) => (
        <Button
          key={county}
          variant="text"
          label={t('savedCopy.open', { county })}
          onPress={() => selection.selectCounty(county)}
        />
      ))}
    </ErrorState>
  );
}
