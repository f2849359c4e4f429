import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

import { Button } from './Button';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** A field or a banner between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginBottom = Math.max(useSafeAreaInsets().bottom, spacing.xl);
  if (!isVisible) return null;
  return (
    <Overlay
      label={title}
      placement="center"
      onClose={onCancel}
      panelStyle={[styles.dialog, { marginBottom }]}
    >
      <KeyboardAwareScrollView contentContainerStyle={styles.content}>
        <Text variant="title">{title}</Text>
        {!!message && <Text color="onSurfaceVariant">{message}</Text>}
        {children}
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            disabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('actions.cancel')} variant="text" onPress={onCancel} />
        </View>
      </KeyboardAwareScrollView>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radii, shadow }) => ({
  dialog: {
    ...shadow,
    margin: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xxl, paddingBottom: spacing.md },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
}));
