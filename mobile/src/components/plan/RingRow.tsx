import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { createStyles } from '@/theme/createStyles';

import { ProgressBar } from '../ProgressBar';
import { ProgressRing } from '../ProgressRing';

const COMPACT_RING_SIZE = 76;

interface RingRowProps {
  percent: number;
  /** Uses the smaller ring, as a narrow window always does. */
  isCompact?: boolean;
  children: ReactNode;
}

/** Puts a progress ring beside `children`, or a bar below them when the text is large. */
export function RingRow({ percent, isCompact = false, children }: RingRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.frame, !isLargeText && styles.row]}>
      <View style={[styles.texts, !isLargeText && styles.fill]}>{children}</View>
      {isLargeText ? (
        <ProgressBar percent={percent} />
      ) : (
        <ProgressRing
          percent={percent}
          size={isCompact || isNarrow ? COMPACT_RING_SIZE : undefined}
        />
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
