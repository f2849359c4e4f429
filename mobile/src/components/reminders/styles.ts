import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  offer: { gap: spacing.md, paddingBottom: spacing.sm },
  offerHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  offerTitle: { flex: 1 },
  details: { gap: spacing.md, padding: spacing.lg },
}));
