import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/useProfile';
import { Button } from '@/components/Button';
import { CountyPickerSheet } from '@/components/CountyPickerSheet';
import { EmptyState } from '@/components/EmptyState';
import { Illustration } from '@/components/illustrations/Illustration';
import { ReferralCard } from '@/components/ReferralCard';
import { Screen } from '@/components/Screen';
import { type DirectoryFilters, NO_FILTERS } from '@/domain/directoryResults';

import { CountyDirectory } from './CountyDirectory';
import { LocationNotice } from './LocationNotice';
import { useDirectoryCounty } from './useDirectoryCounty';

export function DirectoryScreen(): ReactElement {
  const { t } = useTranslation(['directory', 'location']);
  const isFocused = useIsFocused();
  const isVeteran = useProfile().data?.isVeteran ?? false;
  const selection = useDirectoryCounty();
  // Only the user's changes are stored, so the veteran default follows a change of profile.
  const [filterChanges, setFilterChanges] = useState<Partial<DirectoryFilters>>({});
  const isLocating = selection.location.status === 'locating';

  return (
    <>
      {selection.county ? (
        <CountyDirectory
          county={selection.county}
          selection={selection}
          filters={{ ...NO_FILTERS, isVeteranOnly: isVeteran, ...filterChanges }}
          onChangeFilters={(changes) => setFilterChanges((current) => ({ ...current, ...changes }))}
        />
      ) : (
        <Screen title={t('title')}>
          <LocationNotice selection={selection} />
          <EmptyState
            illustration={<Illustration name="search" width={160} />}
            title={t('noCounty.title')}
            message={t('noCounty.message')}
            action={{ label: t('noCounty.choose'), onPress: selection.openPicker }}
          />
          <ReferralCard />
        </Screen>
      )}
      <CountyPickerSheet
        isVisible={isFocused && selection.isPickerOpen}
        value={selection.county}
        onSelect={selection.selectCounty}
        onClose={selection.closePicker}
        header={
          <>
            <LocationNotice selection={selection} isInPicker />
            <Button
              variant="tonal"
              icon="crosshairs-gps"
              label={t(isLocating ? 'location:locating' : 'location:useMyLocation')}
              disabled={isLocating}
              onPress={selection.locate}
            />
          </>
        }
      />
    </>
  );
}
