import type { Category } from '@/api/generated/schema';

export const lightColors = {
  background: '#FAFDFF',
  surface: '#FFFFFF',
  surfaceVariant: '#EEF6FB',
  onSurface: '#16212B',
  onSurfaceVariant: '#4C5B68',
  primary: '#0369A1',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1F5FE',
  onPrimaryContainer: '#075985',
  /** A fill under `onAccent` only: its contrast with the light surfaces is 2:1. */
  accent: '#4FC3F7',
  onAccent: '#06283A',
  outline: '#73838F',
  outlineVariant: '#DFE9F0',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FDE7E5',
  success: '#1E6B34',
  successContainer: '#E2F4E6',
  warning: '#854A00',
  warningContainer: '#FFF1D6',
  inverseSurface: '#16212B',
  inverseOnSurface: '#FFFFFF',
  inversePrimary: '#7DD3FC',
  surfaceDisabled: '#E6EDF2',
  backdrop: 'rgba(0, 0, 0, 0.35)',
  /** For illustrations only. */
  sun: '#FFCF5C',
  /** For illustrations only: objects that must be lighter than a pastel backdrop. */
  paper: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0D161D',
  surface: '#16222C',
  surfaceVariant: '#1E2D39',
  onSurface: '#EAF2F7',
  onSurfaceVariant: '#AEBECA',
  primary: '#7DD3FC',
  onPrimary: '#06283A',
  primaryContainer: '#12384D',
  onPrimaryContainer: '#BAE6FD',
  accent: '#4FC3F7',
  onAccent: '#06283A',
  outline: '#7F919E',
  outlineVariant: '#2B3C49',
  error: '#FFB4AB',
  onError: '#5C0A05',
  errorContainer: '#4A1D1A',
  success: '#8FDBA3',
  successContainer: '#173724',
  warning: '#FFCB7A',
  warningContainer: '#412E0E',
  inverseSurface: '#EAF2F7',
  inverseOnSurface: '#16212B',
  inversePrimary: '#0369A1',
  surfaceDisabled: '#24333F',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  sun: '#F5C452',
  paper: '#41607C',
};

/** A fill (`tint`) and the colour of icons and text on it (`ink`). */
export interface ColorPair {
  tint: string;
  ink: string;
}

export type PastelName =
  'blue' | 'peach' | 'pink' | 'yellow' | 'lavender' | 'teal' | 'slate' | 'green';

export type Pastels = Record<PastelName, ColorPair>;

export const lightPastels: Pastels = {
  blue: { tint: '#D7EAF8', ink: '#14548A' },
  peach: { tint: '#F8E8D8', ink: '#85430C' },
  pink: { tint: '#F5E0EC', ink: '#912A62' },
  yellow: { tint: '#FAF1C7', ink: '#685400' },
  lavender: { tint: '#E8E4F8', ink: '#52409E' },
  teal: { tint: '#D3F0EC', ink: '#0B5F59' },
  slate: { tint: '#E2E7EE', ink: '#3C4D66' },
  green: { tint: '#E4F0D8', ink: '#39611A' },
};

export const darkPastels: Pastels = {
  blue: { tint: '#17344B', ink: '#A5D2F7' },
  peach: { tint: '#412C19', ink: '#F7C79A' },
  pink: { tint: '#432336', ink: '#F5B5D8' },
  yellow: { tint: '#393213', ink: '#EBD97F' },
  lavender: { tint: '#2F2A52', ink: '#CBC1FA' },
  teal: { tint: '#133A37', ink: '#8EDFD4' },
  slate: { tint: '#2A3443', ink: '#C2CFE2' },
  green: { tint: '#26391A', ink: '#B9E096' },
};

export function createCategoryColors(pastels: Pastels): Record<Category, ColorPair> {
  return {
    employment: pastels.blue,
    housing: pastels.peach,
    health: pastels.pink,
    education: pastels.yellow,
    legal: pastels.lavender,
    recovery: pastels.teal,
    transportation: pastels.slate,
    financial: pastels.green,
  };
}

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error' | 'surface';

export function createToneColors(colors: Colors): Record<Tone, ColorPair> {
  return {
    neutral: { tint: colors.surfaceVariant, ink: colors.onSurfaceVariant },
    info: { tint: colors.primaryContainer, ink: colors.onPrimaryContainer },
    success: { tint: colors.successContainer, ink: colors.success },
    warning: { tint: colors.warningContainer, ink: colors.warning },
    error: { tint: colors.errorContainer, ink: colors.error },
    surface: { tint: colors.surface, ink: colors.onSurface },
  };
}

const CARD_PASTELS = ['blue', 'green', 'lavender', 'peach', 'pink'] as const;

/** Returns a card pastel that is stable for `id`. */
export function getPastelForId(id: string): PastelName {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return CARD_PASTELS[checksum % CARD_PASTELS.length] ?? 'blue';
}
