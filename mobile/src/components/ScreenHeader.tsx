import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Adds a round back button and reduces the title size. */
  onBack?: () => void;
  backIcon?: 'back' | 'close';
  /** Controls at the trailing edge. */
  right?: ReactNode;
}

/** A title row without side margins or safe-area padding. */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  backIcon = 'back',
  right,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={backIcon === 'back' ? 'arrow-left' : 'close'}
          label={t(`actions.${backIcon}`)}
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        {!!title && <Text variant={onBack ? 'heading' : 'headline'}>{title}</Text>}
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
      </View>
      {right && <View style={styles.right}>{right}</View>}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  right: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '60%' },
}));
