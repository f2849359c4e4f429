import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/generated/schema';
import { useEditProfile } from '@/api/profile/useEditProfile';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { PageIntroduction } from '@/components/PageIntroduction';
import { RoleChoices } from '@/components/RoleChoices';
import { Screen } from '@/components/Screen';

import { useStyles } from './styles';

/** The navigator replaces this screen as soon as the profile has a role. */
export function RoleSelectScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const editProfile = useEditProfile();
  const [role, setRole] = useState<Role | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function saveRole(): void {
    setIsSubmitted(true);
    if (role) editProfile({ role });
  }

  return (
    <Screen
      margin="form"
      contentStyle={styles.content}
      footer={
        <>
          {isSubmitted && !role && <FieldError message={t('role.missing')} />}
          <Button label={t('common:actions.continue')} onPress={saveRole} />
        </>
      }
    >
      <PageIntroduction title={t('role.title')} message={t('role.message')} />
      <RoleChoices value={role} onChange={setRole} />
    </Screen>
  );
}
