import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

const MIN_REGULAR_WINDOW_WIDTH = 360;

/** True when few characters fit on a line, because the window is narrow or the text is large. */
export function useIsNarrowLayout(): boolean {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return isLargeText || width < MIN_REGULAR_WINDOW_WIDTH;
}
