import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createStyles } from '@/theme/createStyles';

interface ButtonRowProps {
  children: ReactNode;
  /** The relative width of each child. Widths are equal by default. */
  weights?: readonly number[];
}

/** Lays buttons side by side, or stacks them when the system text size is large. */
export function ButtonRow({ children, weights }: ButtonRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (isLargeText) return <View style={styles.column}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={{ flex: weights?.[index] ?? 1 }}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { gap: spacing.sm },
}));
