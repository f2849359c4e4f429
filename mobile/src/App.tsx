import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionContext } from '@/auth/SessionContext';
import { SessionManager } from '@/auth/sessionManager';
import { OverlayQueueProvider } from '@/components/OverlayQueue';
import { ToastProvider } from '@/components/Toast';
import { DeviceContext } from '@/device/DeviceContext';
import type { DeviceServices } from '@/device/services';
import { i18n } from '@/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { fontAssets } from '@/theme/fonts';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function App({ services }: { services: DeviceServices }): ReactNode {
  const [sessionManager] = useState(() => new SessionManager(services));
  useEffect(() => void sessionManager.restore(), [sessionManager]);

  // If the fonts fail to load, the app starts in the system font.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={services}>
          <SessionContext value={sessionManager}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <ToastProvider>
                  <StatusBar style="auto" />
                  <OverlayQueueProvider>
                    <RootNavigator />
                  </OverlayQueueProvider>
                </ToastProvider>
              </ThemeProvider>
            </I18nextProvider>
          </SessionContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
