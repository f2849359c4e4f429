import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { StackParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();

export const TRANSITIONS = {
  detail: { headerShown: false, animation: 'slide_from_right' },
  flow: { headerShown: false, animation: 'fade_from_bottom' },
  fade: { headerShown: false, animation: 'fade' },
} satisfies Record<string, NativeStackNavigationOptions>;
