import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createStyles } from '@/theme/createStyles';

interface OptionGridProps {
  role: 'radiogroup' | 'group';
  label: string;
  /** Reduced to 1 when the system text size is large. */
  columnCount?: number;
  children: ReactNode;
}

/** Equal columns, so that no option moves when another is selected. A short last row is stretched. */
export function OptionGrid({
  role,
  label,
  columnCount = 2,
  children,
}: OptionGridProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // Rounded down, because a row of three thirds can exceed 100% and wrap.
  const widthPercent = isLargeText ? 100 : Math.floor(1000 / columnCount) / 10;
  return (
    <View role={role} aria-label={label} style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${widthPercent}%` }]}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexGrow: 1, padding: spacing.xs },
}));
