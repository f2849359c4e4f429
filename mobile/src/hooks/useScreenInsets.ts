import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/tokens';

export interface ScreenInsets {
  /** The height of the status bar. */
  top: number;
  /** The height covered by the home indicator and, on a tab screen, by the tab bar. */
  bottom: number;
  /** The bottom padding for scrolling content. */
  contentBottom: number;
}

/** Returns the distance from the bottom of the window to a bar that floats above the safe area. */
export function getBottomBarOffset(safeAreaBottom: number): number {
  return Math.max(safeAreaBottom, spacing.md);
}

export function useScreenInsets(): ScreenInsets {
  const safeArea = useSafeAreaInsets();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const bottom = getBottomBarOffset(safeArea.bottom) + (isTabScreen ? sizes.tabBar : 0);
  return { top: safeArea.top, bottom, contentBottom: bottom + spacing.xxl };
}
