import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Android's back button dispatches GO_BACK, and the iOS swipe dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isEnabled`, a back action calls `onBack` instead of removing the screen. */
export function useBackInterception(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
