import { hide, preventAutoHideAsync } from 'expo-splash-screen';

export interface SplashScreen {
  preventAutoHide(): void;
  hide(): void;
}

export const nativeSplashScreen: SplashScreen = {
  preventAutoHide: () => void preventAutoHideAsync(),
  hide: () => hide(),
};
