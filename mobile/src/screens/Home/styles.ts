import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ radii, spacing }) => ({
  // Offsets the touch target of the heading's button.
  section: { marginTop: -spacing.sm },
  illustration: { alignItems: 'center' },
  tiles: { flexDirection: 'row', gap: spacing.md },
  stackedTiles: { gap: spacing.md },
  halfTile: { flex: 1 },
  tile: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  tileTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
}));
