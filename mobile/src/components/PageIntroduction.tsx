import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { Text } from './Text';

interface PageIntroductionProps {
  title: string;
  message: string;
}

/** A large title and a sentence that scroll with the page. */
export function PageIntroduction({ title, message }: PageIntroductionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.introduction}>
      <Text variant="headline">{title}</Text>
      <Text color="onSurfaceVariant">{message}</Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  introduction: { gap: spacing.sm, paddingBottom: spacing.sm },
}));
