import { Dimensions } from 'react-native';

export interface TextSize {
  /** The multiplier of the system's text-size setting. */
  getFontScale: () => number;
  /** Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

export const nativeTextSize: TextSize = {
  getFontScale: () => Dimensions.get('window').fontScale,
  subscribe: (listener) => {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
