import type { TextSize } from '@/device/textSize';

declare global {
  interface Window {
    /** Set by the screenshot harness, which then dispatches `fontscalechange`. */
    previewFontScale?: number;
  }
}

export const browserTextSize: TextSize = {
  getFontScale: () => window.previewFontScale ?? 1,
  subscribe: (listener) => {
    window.addEventListener('fontscalechange', listener);
    return () => window.removeEventListener('fontscalechange', listener);
  },
};
