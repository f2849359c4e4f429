import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ radii, spacing }) => ({
  planCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  planTexts: { flex: 1, gap: spacing.sm + spacing.xxs },
  section: { gap: spacing.xxs },
  hiddenCount: { marginTop: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, minHeight: 132, gap: spacing.md, padding: spacing.lg, borderRadius: radii.tile },
}));
