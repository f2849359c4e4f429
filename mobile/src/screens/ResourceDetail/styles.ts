import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  summary: { gap: spacing.md, paddingHorizontal: spacing.xs },
  typeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  verification: { gap: spacing.xs, padding: spacing.lg },
  group: { gap: spacing.sm },
}));
