import { StyleSheet } from 'react-native';

import { createStyles } from '@/theme/createStyles';

export const CORNER_TILE_SIZE = 92;

export const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  list: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  separator: { height: spacing.md + spacing.xxs },
  notice: { marginBottom: spacing.lg },
  footer: { flexGrow: 1 },
  clientHeading: { paddingTop: spacing.xs, paddingRight: spacing.xs },

  card: { minHeight: 160, gap: spacing.md },
  titles: { marginRight: sizes.touchTarget - spacing.lg },
  details: { gap: spacing.md },
  besideCornerTile: { marginRight: CORNER_TILE_SIZE - spacing.lg },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progressBar: { flex: 1 },
  menuButton: { position: 'absolute', top: spacing.sm, right: spacing.md },
  // A separate layer, because clipping the card itself would remove its shadow.
  cornerClip: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.largeCard,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  cornerTile: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.sm,
    opacity: 0.7,
    transform: [{ rotate: '14deg' }],
  },
}));
