import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

import { useStyles } from './styles';

interface SettingCardProps {
  title: string;
  description: string;
  value?: string;
  action: ButtonProps;
}

export function SettingCard({ title, description, value, action }: SettingCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="secondary">{description}</Text>
      <View style={styles.valueRow}>
        {value !== undefined && (
          <Text aria-live="polite" style={styles.value}>
            {value}
          </Text>
        )}
        <Button variant="tonal" isCompact {...action} />
      </View>
    </Card>
  );
}
