import type { ReactNode } from 'react';

import { useProfile } from '@/api/profile/useProfile';
import { AssessmentScreen } from '@/screens/Assessment/AssessmentScreen';
import { ChangePasswordScreen } from '@/screens/ChangePassword/ChangePasswordScreen';
import { CreditsScreen } from '@/screens/Credits/CreditsScreen';
import { ExportScreen } from '@/screens/Export/ExportScreen';
import { GeneratingScreen } from '@/screens/Generating/GeneratingScreen';
import { HelpScreen } from '@/screens/Help/HelpScreen';
import { PhotoScreen } from '@/screens/Photo/PhotoScreen';
import { PlanDetailScreen } from '@/screens/PlanDetail/PlanDetailScreen';
import { PrivacyScreen } from '@/screens/Privacy/PrivacyScreen';
import { ProfileLoadingScreen } from '@/screens/ProfileLoading/ProfileLoadingScreen';
import { ResourceDetailScreen } from '@/screens/ResourceDetail/ResourceDetailScreen';
import { RoleSelectScreen } from '@/screens/RoleSelect/RoleSelectScreen';
import { StepDetailScreen } from '@/screens/StepDetail/StepDetailScreen';

import { renderScreenLayout } from './screenLayout';
import { Stack, TRANSITIONS } from './stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactNode {
  const profile = useProfile().data;

  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={TRANSITIONS.detail}>
      {!profile && <Stack.Screen name="ProfileLoading" component={ProfileLoadingScreen} />}
      {profile && !profile.role && (
        <Stack.Screen name="RoleSelect" component={RoleSelectScreen} options={TRANSITIONS.fade} />
      )}
      {profile?.role && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={TRANSITIONS.fade} />
          <Stack.Screen name="Assessment" component={AssessmentScreen} options={TRANSITIONS.flow} />
          <Stack.Screen name="Generating" component={GeneratingScreen} options={TRANSITIONS.fade} />
          <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
          <Stack.Screen name="StepDetail" component={StepDetailScreen} />
          <Stack.Screen name="Photo" component={PhotoScreen} options={TRANSITIONS.fade} />
          <Stack.Screen name="ResourceDetail" component={ResourceDetailScreen} />
          <Stack.Screen name="Export" component={ExportScreen} options={TRANSITIONS.flow} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
        </>
      )}
      <Stack.Screen name="Help" component={HelpScreen} options={TRANSITIONS.flow} />
    </Stack.Navigator>
  );
}
