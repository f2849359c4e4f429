import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePlans } from '@/api/plans/usePlans';
import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { PastelCard } from '../PastelCard';
import { Text } from '../Text';
import { useQuota } from './useQuota';

export function NoPlanCard({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation('plan');
  const { colors, pastels } = useAppTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isExhausted } = useQuota();
  const hasArchivedPlan = usePlans().data?.some(({ status }) => status === 'archived');
  const textKey = hasArchivedPlan ? 'noActivePlan' : 'empty';
  return (
    <PastelCard style={[styles.card, style]}>
      <IconTile
        icon="stairs-up"
        size={64}
        colors={{ tint: colors.surface, ink: pastels.blue.ink }}
      />
      <Text variant="title">{t(`${textKey}.title`)}</Text>
      <Text color="onSurfaceVariant">{t(`${textKey}.message`)}</Text>
      {!isExhausted && (
        <Button
          label={t('empty.action')}
          onPress={() => navigation.navigate('Assessment')}
          style={styles.action}
        />
      )}
    </PastelCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  action: { marginTop: spacing.xs },
}));
