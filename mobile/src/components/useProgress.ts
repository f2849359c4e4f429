import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { useProgressAnimation } from './useProgressAnimation';

export interface ProgressProps {
  /** An integer from 0 to 100. */
  percent: number;
  /** The accessible name. Defaults to "Progress". */
  label?: string;
  /** Defaults to the surface colour, which suits a pastel card. */
  trackColor?: string;
}

interface Progress {
  /** An animated value from 0 to 1 that follows `percent`. */
  fraction: DerivedValue<number>;
  accessibilityProps: ViewProps;
}

export function useProgress(percent: number, label: string | undefined): Progress {
  const { t } = useTranslation();
  const fraction = useProgressAnimation(percent);
  return {
    fraction,
    accessibilityProps: {
      accessible: true,
      role: 'progressbar',
      'aria-label': label ?? t('progress.label'),
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': percent,
    },
  };
}
