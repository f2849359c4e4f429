import type { ReactElement } from 'react';

import type { ColorPair } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Card, type CardProps } from './Card';

interface PastelCardProps extends CardProps {
  /** An entry of `theme.pastels` or `theme.categories`. Defaults to blue. */
  colors?: ColorPair;
}

export function PastelCard({ colors, style, ...props }: PastelCardProps): ReactElement {
  const { pastels } = useAppTheme();
  const styles = useStyles();
  const backgroundColor = (colors ?? pastels.blue).tint;
  return <Card style={[styles.card, { backgroundColor }, style]} {...props} />;
}

const useStyles = createStyles(({ radii, shadow, spacing }) => ({
  card: { borderWidth: 0, ...shadow, padding: spacing.xl, borderRadius: radii.largeCard },
}));
