import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenInsets } from '@/hooks/useScreenInsets';
import { createStyles } from '@/theme/createStyles';

interface ActionBarProps {
  children: ReactNode;
  margin: number;
}

/** The fixed area at the bottom of a screen that holds its main actions. */
export function ActionBar({ children, margin }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  return (
    <View style={[styles.bar, { paddingHorizontal: margin, paddingBottom: insets.bottom }]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
}));
