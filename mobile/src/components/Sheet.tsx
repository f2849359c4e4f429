import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getBottomBarOffset } from '@/hooks/useScreenInsets';
import { createStyles } from '@/theme/createStyles';

import { IconButton } from './IconButton';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Fixed actions, which stay above the keyboard. */
  footer?: ReactNode;
  /** When false, the sheet is full height and `children` fill it with no padding or safe-area inset. */
  isScrollable?: boolean;
}

/** A modal bottom sheet. Its children are unmounted while it is hidden. */
export function Sheet({
  isVisible,
  title,
  subtitle,
  onClose,
  children,
  footer,
  isScrollable = true,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = getBottomBarOffset(useSafeAreaInsets().bottom);
  if (!isVisible) return null;
  return (
    <Overlay
      label={title}
      placement="bottom"
      onClose={onClose}
      panelStyle={[styles.sheet, !isScrollable && styles.fill]}
    >
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text variant="title" numberOfLines={3}>
            {title}
          </Text>
          {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        </View>
        <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radii, shadow, spacing }) => ({
  sheet: {
    ...shadow,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    paddingBottom: spacing.sm,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
}));
