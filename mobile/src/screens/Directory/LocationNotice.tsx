import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

import type { DirectoryCounty } from './useDirectoryCounty';

interface LocationNoticeProps {
  selection: DirectoryCounty;
  isInPicker?: boolean;
}

/** Explains the result of a location lookup: in the picker if it is open, else above the list. */
export function LocationNotice({
  selection,
  isInPicker = false,
}: LocationNoticeProps): ReactElement | null {
  const { t } = useTranslation(['directory', 'location']);
  const { location, profileCounty, isPickerOpen, openPicker, selectCounty } = selection;
  if (isInPicker !== isPickerOpen) return null;
  switch (location.status) {
    case 'idle':
    case 'locating':
      return null;
    case 'found':
      if (profileCounty === null || profileCounty === location.county) return null;
      return (
        <Banner
          icon="crosshairs-gps"
          message={t('location.otherCounty', { county: location.county })}
          action={{
            label: t('location.backToCounty', { county: profileCounty }),
            onPress: () => selectCounty(profileCounty),
          }}
        />
      );
    case 'uncertain':
      return (
        <Banner
          icon="crosshairs-question"
          message={t('location:uncertain', { county: location.county })}
          action={{ label: t('location.confirm'), onPress: () => selectCounty(location.county) }}
        />
      );
    default:
      return (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          message={t(`location:${location.status}`)}
          action={
            !isInPicker && selection.county
              ? { label: t('noCounty.choose'), onPress: openPicker }
              : undefined
          }
        />
      );
  }
}
