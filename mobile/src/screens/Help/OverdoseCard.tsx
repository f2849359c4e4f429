import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

import { useStyles } from './styles';

// http://onslowcountync.gov/1641/Overdose-Prevention-and-Response
const STEP_KEYS = ['call', 'naloxone', 'cpr'] as const;

export function OverdoseCard(): ReactElement {
  const { t } = useTranslation('help', { keyPrefix: 'overdose' });
  const styles = useStyles();
  return (
    <Card>
      <View>
        <Text variant="bodyStrong" isHeading>
          {t('title')}
        </Text>
        <Text variant="secondary">{t('signs')}</Text>
      </View>
      {STEP_KEYS.map((key, index) => (
        <View key={key} accessible style={styles.overdoseStep}>
          <View style={styles.stepNumber}>
            <Text variant="label" color="error">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.texts}>{t(`steps.${key}`)}</Text>
        </View>
      ))}
      <Text variant="secondary">{t('naloxone')}</Text>
    </Card>
  );
}
