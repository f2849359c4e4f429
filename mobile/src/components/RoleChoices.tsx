import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Role, roleValues } from '@/api/generated/schema';
import type { PastelName } from '@/theme/colors';
import { useAppTheme } from '@/theme/useAppTheme';

import { ChoiceCard } from './ChoiceCard';
import type { IconName } from './Icon';

const APPEARANCES: Record<Role, { icon: IconName; pastel: PastelName }> = {
  self: { icon: 'account-outline', pastel: 'blue' },
  veteran: { icon: 'medal-outline', pastel: 'green' },
  supporter: { icon: 'hand-heart-outline', pastel: 'pink' },
  professional: { icon: 'clipboard-account-outline', pastel: 'lavender' },
};

interface RoleChoicesProps {
  value: Role | null;
  onChange: (role: Role) => void;
}

export function RoleChoices({ value, onChange }: RoleChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { pastels, spacing } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={t('roles.label')} style={{ gap: spacing.md }}>
      {roleValues.map((role) => (
        <ChoiceCard
          key={role}
          title={t(`roles.${role}.title`)}
          description={t(`roles.${role}.description`)}
          icon={APPEARANCES[role].icon}
          colors={pastels[APPEARANCES[role].pastel]}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </View>
  );
}
