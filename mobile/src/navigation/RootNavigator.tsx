import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { useConnectivityEvents } from '@/api/connectivity';
import { PhotoSync } from '@/api/photos/PhotoSync';
import { AccountContext, useSessionState } from '@/auth/SessionContext';
import { MilestoneProvider } from '@/components/plan/MilestoneProvider';
import { useDevice } from '@/device/DeviceContext';
import { ReminderScheduler } from '@/reminders/ReminderScheduler';
import { DraftEffects } from '@/screens/Assessment/DraftEffects';
import { SyncRunner } from '@/sync/SyncRunner';
import { useNavigationTheme } from '@/theme/navigationTheme';

import { DeletionNavigator } from './DeletionNavigator';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

const DOCUMENT_TITLE = { enabled: false };

export function RootNavigator(): ReactNode {
  const { files, splashScreen } = useDevice();
  const session = useSessionState();
  const theme = useNavigationTheme();
  useConnectivityEvents();

  // A shared file is not encrypted, so none may outlive a launch or a session.
  useEffect(() => files.removeTemporaryFiles(), [files, session.status]);

  const isLoading = session.status === 'loading';
  useEffect(() => {
    if (!isLoading) splashScreen.hide();
  }, [isLoading, splashScreen]);
  if (isLoading) return null;

  // The key discards the navigation state whenever the account changes.
  return (
    <>
      <ReminderScheduler account={session.status === 'signedIn' ? session.account : null} />
      <NavigationContainer key={session.status} theme={theme} documentTitle={DOCUMENT_TITLE}>
        {'account' in session ? (
          <AccountContext value={session.account}>
            <QueryClientProvider client={session.account.queryClient}>
              {session.status === 'deleting' ? (
                <DeletionNavigator />
              ) : (
                <>
                  <SyncRunner />
                  <PhotoSync />
                  <MilestoneProvider>
                    <SignedInNavigator />
                  </MilestoneProvider>
                  <DraftEffects />
                </>
              )}
            </QueryClientProvider>
          </AccountContext>
        ) : (
          <SignedOutNavigator />
        )}
      </NavigationContainer>
    </>
  );
}
