import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProfile } from '@/api/profile/useProfile';
import { Icon, type IconName } from '@/components/Icon';
import { joinLabels } from '@/components/joinLabels';
import { PastelCard } from '@/components/PastelCard';
import { useQuota } from '@/components/plan/useQuota';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { PastelName } from '@/theme/colors';
import { useAppTheme } from '@/theme/useAppTheme';

import { useStyles } from './styles';

interface ShortcutTileProps {
  icon: IconName;
  pastelName: PastelName;
  title: string;
  description: string;
  disabled?: boolean;
  onPress: () => void;
}

function ShortcutTile({
  icon,
  pastelName,
  title,
  description,
  disabled,
  onPress,
}: ShortcutTileProps): ReactElement {
  const { colors, pastels } = useAppTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const pastel = disabled
    ? { tint: colors.surfaceDisabled, ink: colors.outline }
    : pastels[pastelName];
  return (
    <PastelCard
      colors={pastel}
      aria-label={joinLabels(title, description)}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, !isLargeText && styles.halfTile]}
    >
      <View style={styles.tileTitle}>
        <Icon name={icon} size={22} color={pastel.ink} />
        <Text variant="bodyStrong" color={disabled ? 'onSurfaceVariant' : 'onSurface'}>
          {title}
        </Text>
      </View>
      <Text variant="secondary">{description}</Text>
    </PastelCard>
  );
}

export function ShortcutTiles(): ReactElement {
  const { t } = useTranslation(['home', 'plan', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const county = useProfile().data?.county;
  const quota = useQuota();
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.stackedTiles : styles.tiles}>
      <ShortcutTile
        icon="plus-circle-outline"
        pastelName="yellow"
        title={t('plan:quota.newPlan')}
        description={quota.text}
        disabled={quota.isExhausted}
        onPress={() => navigation.navigate('Assessment')}
      />
      <ShortcutTile
        icon="map-marker-outline"
        pastelName="teal"
        title={t('directory')}
        description={county ? t('common:county.name', { county }) : t('directoryNoCounty')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Directory' })}
      />
    </View>
  );
}
