import * as Linking from 'expo-linking';

export interface Links {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<unknown>;
  openSettings(): Promise<void>;
}

// canOpenURL is not used: on Android it returns false for tel: links that do open.
export const nativeLinks: Links = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
