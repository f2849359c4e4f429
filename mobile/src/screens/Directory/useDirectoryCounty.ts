import { useEffect, useState } from 'react';

import type { County } from '@/api/generated/schema';
import { useEditProfile } from '@/api/profile/useEditProfile';
import { useProfile } from '@/api/profile/useProfile';
import type { Coordinates } from '@/domain/distance';
import { type DeviceCountyState, useDeviceCounty } from '@/hooks/useDeviceCounty';

export interface DirectoryCounty {
  /** The county that the user picked, else the phone's, else the profile's. */
  county: County | null;
  profileCounty: County | null;
  /** Null outside North Carolina, where distances are hidden. */
  position: Coordinates | null;
  /** `idle` once the user has picked a county, which answers any location message. */
  location: DeviceCountyState;
  isPickerOpen: boolean;
  openPicker(): void;
  closePicker(): void;
  selectCounty(county: County): void;
  locate(): void;
}

export function useDirectoryCounty(): DirectoryCounty {
  const profileCounty = useProfile().data?.county ?? null;
  const editProfile = useEditProfile();
  const { state, position, locate, locateIfPermitted } = useDeviceCounty();
  const [pickedCounty, setPickedCounty] = useState<County | null>(null);
  const [isLocationAnswered, setIsLocationAnswered] = useState(false);
  // In the automatic state, the picker is open whenever the user has to pick a county.
  const [pickerState, setPickerState] = useState<'automatic' | 'open' | 'closed'>('automatic');

  useEffect(() => void locateIfPermitted(), [locateIfPermitted]);

  const county = pickedCounty ?? (state.status === 'found' ? state.county : profileCounty);
  const isPickRequired = county === null || state.status === 'outside';

  function selectCounty(newCounty: County): void {
    setPickedCounty(newCounty);
    setIsLocationAnswered(true);
    setPickerState('closed');
    if (profileCounty === null) editProfile({ county: newCounty });
  }

  async function locateCounty(): Promise<void> {
    setIsLocationAnswered(false);
    const result = await locate();
    if (result.status === 'found') selectCounty(result.county);
    else if (result.status !== 'uncertain') setPickerState('open');
  }

  return {
    county,
    profileCounty,
    position: state.status === 'outside' ? null : position,
    location: isLocationAnswered ? { status: 'idle' } : state,
    isPickerOpen: pickerState === 'open' || (pickerState === 'automatic' && isPickRequired),
    openPicker: () => setPickerState('open'),
    closePicker: () => setPickerState('closed'),
    selectCounty,
    locate: () => void locateCounty(),
  };
}
