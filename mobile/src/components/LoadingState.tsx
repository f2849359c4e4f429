import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { Spinner } from './Spinner';
import { Text } from './Text';

/** Fills an area whose content has no skeleton, such as a map or a photo. */
export function LoadingState({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <Spinner size="large" label={label} />
      <Text aria-hidden variant="label" color="onSurfaceVariant" align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  state: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
}));
