import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { formatLongDate, toCalendarDate } from '@/domain/calendarDate';

import { LocationNotice } from './LocationNotice';
import type { Directory } from './types';

export function Notices({ directory }: { directory: Directory }): ReactElement {
  const { t } = useTranslation('directory');
  const { filters, onChangeFilters, query, selection } = directory;
  return (
    <>
      {query.savedCopyTimeMs !== null && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('savedCopy.title')}
          message={t('savedCopy.message', {
            date: formatLongDate(toCalendarDate(new Date(query.savedCopyTimeMs))),
          })}
        />
      )}
      <LocationNotice selection={selection} />
      {filters.isVeteranOnly && (
        <Banner
          icon="shield-star-outline"
          message={t('filters.veteranOnly')}
          action={{
            label: t('filters.showAll'),
            onPress: () => onChangeFilters({ isVeteranOnly: false }),
          }}
        />
      )}
    </>
  );
}
