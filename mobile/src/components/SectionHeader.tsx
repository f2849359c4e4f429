import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A count or a text button at the trailing edge. */
  right?: ReactNode;
}

export function SectionHeader({ title, right }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.xs },
  title: { flex: 1, minWidth: 0 },
}));
