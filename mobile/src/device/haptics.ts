import * as ExpoHaptics from 'expo-haptics';

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export const nativeHaptics: Haptics = {
  playSelection: () => void ExpoHaptics.selectionAsync(),
  playSuccess: () =>
    void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};
