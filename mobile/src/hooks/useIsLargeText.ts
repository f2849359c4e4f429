import { useFontScale } from './useFontScale';

const MAX_COMPACT_FONT_SCALE = 1.3;

/** True when the system text size is too large for controls to sit side by side. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_COMPACT_FONT_SCALE;
}
