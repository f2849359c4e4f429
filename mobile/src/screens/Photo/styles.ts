import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ colors, spacing }) => ({
  banner: { marginBottom: spacing.sm },
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  fill: { flex: 1 },
  zoomButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
  pager: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxl },
}));
