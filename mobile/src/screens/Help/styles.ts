import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md },
  emergencyCard: { backgroundColor: colors.errorContainer, borderColor: colors.errorContainer },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  button: { flexGrow: 1, maxWidth: '100%' },
  overdoseStep: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  stepNumber: {
    minWidth: 28,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.errorContainer,
  },
}));
