import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { Keyboard } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getBottomBarOffset } from '@/hooks/useScreenInsets';
import { createStyles } from '@/theme/createStyles';
import { sizes, spacing } from '@/theme/tokens';

import type { Action } from './Banner';

const DURATION_MS = 5_000;
const DURATION_WITH_ACTION_MS = 10_000;

export interface ToastOptions {
  message: string;
  action?: Action;
}

export interface ToastController {
  /** Shows a toast, replacing the current one. */
  showToast(options: ToastOptions): void;
}

const ToastContext = createContext<ToastController | null>(null);

export function useToast(): ToastController {
  const controller = use(ToastContext);
  if (!controller) throw new Error('useToast requires a ToastProvider');
  return controller;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<(ToastOptions & { id: number }) | null>(null);
  const [controller] = useState<ToastController>(() => ({
    showToast(options) {
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      setToast((previous) => ({ ...options, id: (previous?.id ?? 0) + 1 }));
    },
  }));
  useAnnouncement(toast?.message);
  // The offset clears both the tab bar and an action bar.
  const paddingBottom = getBottomBarOffset(insets.bottom) + sizes.tabBar + spacing.xs;
  return (
    <ToastContext value={controller}>
      {children}
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          action={toast.action}
          duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          onDismiss={() => setToast((current) => (current?.id === toast.id ? null : current))}
          wrapperStyle={{ paddingBottom }}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles(({ radii }) => ({
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.control },
}));
