import type { ReactNode } from 'react';

import { HelpScreen } from '@/screens/Help/HelpScreen';
import { ResetPasswordScreen } from '@/screens/ResetPassword/ResetPasswordScreen';
import { WelcomeScreen } from '@/screens/Welcome/WelcomeScreen';

import { renderScreenLayout } from './screenLayout';
import { Stack, TRANSITIONS } from './stack';

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={TRANSITIONS.flow}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
    </Stack.Navigator>
  );
}
