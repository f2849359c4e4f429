import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ radii, spacing }) => ({
  section: { gap: spacing.xxs },
  hiddenCount: { marginTop: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.md },
  stackedTiles: { gap: spacing.md },
  halfTile: { flex: 1 },
  tile: { minHeight: 132, gap: spacing.md, padding: spacing.lg, borderRadius: radii.tile },
}));
