import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePlans } from '@/api/plans/usePlans';
import { createStyles } from '@/theme/createStyles';

import { Button } from '../Button';
import { Illustration } from '../illustrations/Illustration';
import { PastelCard } from '../PastelCard';
import { Text } from '../Text';
import { useQuota } from './useQuota';

export function NoPlanCard({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const navigation = useNavigation();
  const { isExhausted } = useQuota();
  const hasArchivedPlan = usePlans().data?.some(({ status }) => status === 'archived');
  const textKey = hasArchivedPlan || isExhausted ? 'noActivePlan' : 'empty';
  return (
    <PastelCard style={[styles.card, style]}>
      <Illustration name="plan" width={180} />
      <Text variant="title" align="center">
        {t(`${textKey}.title`)}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {isExhausted ? t('quota.startLater') : t(`${textKey}.message`)}
      </Text>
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
  card: { alignItems: 'center', gap: spacing.md },
  action: { alignSelf: 'stretch', marginTop: spacing.xs },
}));
