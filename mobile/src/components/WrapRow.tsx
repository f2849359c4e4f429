import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme/createStyles';

/** A wrapping row of tags, chips or compact buttons. */
export function WrapRow({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.row, style]} {...props} />;
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
