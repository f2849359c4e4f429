import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from './Button';

interface HelpButtonProps {
  /** Shortens the visible label, for a title row. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Opens the urgent help lines. */
export function HelpButton({ isCompact = false, style }: HelpButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="tonal"
      icon="lifebuoy"
      label={t(isCompact ? 'actions.getHelp' : 'actions.getHelpNow')}
      aria-label={t('actions.getHelpNow')}
      isCompact={isCompact}
      onPress={() => navigation.navigate('Help')}
      style={style}
    />
  );
}
