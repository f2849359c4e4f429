import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useOpenTodayOnPress } from '@/reminders/useOpenTodayOnPress';
import { DirectoryScreen } from '@/screens/Directory/DirectoryScreen';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { PlansScreen } from '@/screens/Plans/PlansScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { TodayScreen } from '@/screens/Today/TodayScreen';

import type { TabParams } from './routes';
import { renderScreenLayout } from './screenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  useOpenTodayOnPress();
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Plans" component={PlansScreen} />
      <Tab.Screen name="Directory" component={DirectoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
