import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice } from '@/device/DeviceContext';

/** Opens Today when a reminder is pressed. The caller must be the stack's Tabs screen. */
export function useOpenTodayOnPress(): void {
  const navigation = useNavigation();
  const { notifications } = useDevice();
  useEffect(
    () =>
      notifications.subscribeToPresses(() =>
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' })),
      ),
    [navigation, notifications],
  );
}
