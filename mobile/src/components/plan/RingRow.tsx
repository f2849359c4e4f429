import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createStyles } from '@/theme/createStyles';

import { ProgressBar } from '../ProgressBar';
import { ProgressRing } from '../ProgressRing';

interface RingRowProps {
  percent: number;
  ringSize?: number;
  children: ReactNode;
}

/** Puts a progress ring beside `children`, or a bar below them when the text is large. */
export function RingRow({ percent, ringSize, children }: RingRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.frame, !isLargeText && styles.row]}>
      <View style={[styles.texts, !isLargeText && styles.fill]}>{children}</View>
      {isLargeText ? (
        <ProgressBar percent={percent} />
      ) : (
        <ProgressRing percent={percent} size={ringSize} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  frame: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: spacing.sm + spacing.xxs },
  fill: { flex: 1 },
}));
