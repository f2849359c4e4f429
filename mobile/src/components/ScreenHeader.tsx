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
  const subtitleText = !!subtitle && (
    <Text variant="secondary" numberOfLines={1}>
      {subtitle}
    </Text>
  );

  if (!onBack) {
    return (
      <View style={styles.header}>
        <View style={[styles.row, styles.wrappingRow]}>
          <Text variant="headline" style={styles.title}>
            {title}
          </Text>
          {right && <View style={styles.right}>{right}</View>}
        </View>
        {subtitleText}
      </View>
    );
  }
  return (
    <View style={[styles.header, styles.row]}>
      <IconButton
        icon={backIcon === 'back' ? 'arrow-left' : 'close'}
        label={t(`actions.${backIcon}`)}
        onPress={onBack}
      />
      <View style={[styles.row, styles.wrappingRow, styles.fill]}>
        <View style={styles.title}>
          {!!title && <Text variant="heading">{title}</Text>}
          {subtitleText}
        </View>
        {right && <View style={styles.right}>{right}</View>}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: { paddingVertical: spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  // With large text, the controls move below the title instead of breaking it mid-word.
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center', rowGap: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
  right: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
}));
