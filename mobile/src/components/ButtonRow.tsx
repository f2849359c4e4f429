import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';

/** The share of the row, in percent, that is left after the gap on the narrowest phone. */
const AVAILABLE_PERCENT = 94;

interface ButtonRowProps {
  children: ReactNode;
  /** The relative width of each child. Widths are equal by default. */
  weights?: readonly number[];
}

/** Lays buttons side by side, or stacks them when their labels do not fit. */
export function ButtonRow({ children, weights }: ButtonRowProps): ReactElement {
  const styles = useStyles();
  const cells = Children.toArray(children).map((child, index) => ({
    child,
    weight: weights?.[index] ?? 1,
  }));
  const totalWeight = cells.reduce((sum, { weight }) => sum + weight, 0);
  return (
    <View style={styles.row}>
      {cells.map(({ child, weight }, index) => (
        <View
          key={index}
          style={[styles.cell, { minWidth: `${(AVAILABLE_PERCENT * weight) / totalWeight}%` }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
}));
