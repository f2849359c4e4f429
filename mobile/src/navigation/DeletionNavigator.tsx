import type { ReactNode } from 'react';

import { DeletionPendingScreen } from '@/screens/DeletionPending/DeletionPendingScreen';
import { HelpScreen } from '@/screens/Help/HelpScreen';

import { renderScreenLayout } from './screenLayout';
import { Stack, TRANSITIONS } from './stack';

export function DeletionNavigator(): ReactNode {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={TRANSITIONS.flow}>
      <Stack.Screen name="DeletionPending" component={DeletionPendingScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
    </Stack.Navigator>
  );
}
