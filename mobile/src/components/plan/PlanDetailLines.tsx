import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { Text } from '../Text';

interface PlanDetailLinesProps {
  lines: readonly (string | null)[];
  overdueText: string | null;
  ruleColor: string;
}

/** The lines of a plan card that sit behind a vertical rule. */
export function PlanDetailLines({
  lines,
  overdueText,
  ruleColor,
}: PlanDetailLinesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.lines, { borderLeftColor: ruleColor }]}>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="secondary">
          {line}
        </Text>
      ))}
      {overdueText && (
        <Text variant="label" color="error">
          {overdueText}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  lines: { paddingLeft: spacing.sm + spacing.xxs, borderLeftWidth: 2 },
}));
