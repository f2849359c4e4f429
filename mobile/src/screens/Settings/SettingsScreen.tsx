import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProfile } from '@/api/profile/useProfile';
import { HelpButton } from '@/components/HelpButton';
import { InfoRow } from '@/components/InfoList';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SyncStatus } from '@/sync/SyncStatus';

import { DeleteAccountSetting } from './DeleteAccountSetting';
import { DownloadDataSetting } from './DownloadDataSetting';
import { IdentityCard } from './IdentityCard';
import { LocationSetting } from './LocationSetting';
import { ProfileSettings } from './ProfileSettings';
import { SignOutSetting } from './SignOutSetting';
import { useStyles } from './styles';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const profile = useProfile().data;
  // The tabs mount only once the profile has loaded.
  if (!profile) return null;

  return (
    <Screen title={t('title')} right={<HelpButton isCompact />}>
      <SyncStatus />
      <IdentityCard profile={profile} />
      <Section title={t('sections.you')}>
        <ProfileSettings profile={profile} />
      </Section>
      <Section title={t('sections.phone')}>
        <ReminderSettings />
        <LocationSetting />
      </Section>
      <Section title={t('sections.account')}>
        <RowGroup>
          <InfoRow
            icon="shield-lock-outline"
            title={t('privacy.title')}
            description={t('privacy.description')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <InfoRow
            icon="key-outline"
            title={t('password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <DownloadDataSetting />
          <SignOutSetting />
        </RowGroup>
        <DeleteAccountSetting />
      </Section>
      <Section title={t('sections.app')}>
        <RowGroup>
          <InfoRow
            icon="book-heart-outline"
            title={t('credits.title')}
            description={t('credits.description')}
            onPress={() => navigation.navigate('Credits')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
