import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/generated/schema';
import { useEditProfile } from '@/api/profile/useEditProfile';
import { CountyPickerSheet } from '@/components/CountyPickerSheet';
import { RoleChoices } from '@/components/RoleChoices';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';

import { SettingCard } from './SettingCard';

export function ProfileSettings({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const editProfile = useEditProfile();
  const [visibleSheet, setVisibleSheet] = useState<'role' | 'county' | null>(null);
  const closeSheet = () => setVisibleSheet(null);
  const { role, county, isVeteran } = profile;

  return (
    <>
      <SettingCard
        title={t('role.title')}
        description={t('role.description')}
        value={role ? t(`common:roles.${role}.title`) : t('common:field.notChosen')}
        action={{
          label: t('common:actions.change'),
          'aria-label': t('role.change'),
          onPress: () => setVisibleSheet('role'),
        }}
      />
      <SettingCard
        title={t('common:county.label')}
        description={t('county.description')}
        value={county ? t('common:county.name', { county }) : t('common:field.notChosen')}
        action={{
          label: t(county ? 'common:actions.change' : 'common:actions.choose'),
          'aria-label': t(county ? 'county.change' : 'county.choose'),
          onPress: () => setVisibleSheet('county'),
        }}
      />
      {/* The veteran role implies isVeteran. */}
      {role !== 'veteran' && (
        <RowGroup>
          <SwitchRow
            label={t('veteran.title')}
            description={t('veteran.description')}
            isOn={isVeteran}
            onChange={(isOn) => editProfile({ isVeteran: isOn })}
          />
        </RowGroup>
      )}
      <Sheet isVisible={visibleSheet === 'role'} title={t('role.sheetTitle')} onClose={closeSheet}>
        <RoleChoices
          value={role}
          onChange={(selectedRole) => {
            editProfile({ role: selectedRole });
            closeSheet();
          }}
        />
      </Sheet>
      <CountyPickerSheet
        isVisible={visibleSheet === 'county'}
        value={county}
        onSelect={(selectedCounty) => editProfile({ county: selectedCounty })}
        onClose={closeSheet}
      />
    </>
  );
}
