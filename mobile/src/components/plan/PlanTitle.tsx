import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { Text } from '../Text';
import { type DisplayedStatus, PlanStatusTag } from './PlanStatusTag';

/** Draws the status above the title of a pressable card. The title is first in reading order. */
export function PlanTitle({
  title,
  status,
}: {
  title: string;
  status: DisplayedStatus;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <Text variant="title" isHeading={false} numberOfLines={4}>
        {title}
      </Text>
      <PlanStatusTag status={status} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  column: { flexDirection: 'column-reverse', gap: spacing.sm + spacing.xxs },
}));
