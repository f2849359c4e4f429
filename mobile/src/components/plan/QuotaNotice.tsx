import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppTheme } from '@/theme/useAppTheme';

import { HelpButton } from '../HelpButton';
import { TileCard } from './TileCard';
import { useQuota } from './useQuota';

/** Renders nothing unless this month's plans are used up. */
export function QuotaNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation('plan');
  const { tones } = useAppTheme();
  const { isExhausted, text } = useQuota();
  if (!isExhausted) return null;
  return (
    <TileCard
      icon="calendar-refresh-outline"
      colors={tones.warning}
      title={text}
      description={t('quota.reachedHint')}
      style={style}
    >
      <HelpButton />
    </TileCard>
  );
}
