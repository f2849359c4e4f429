import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  switcher: { alignSelf: 'flex-start', maxWidth: '100%' },
  choices: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  progressStrip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.control,
    borderCurve: 'continuous',
    backgroundColor: colors.primaryContainer,
  },
  progressBar: { flexGrow: 1, minWidth: 96 },
  clearDay: { flexGrow: 0, paddingVertical: spacing.sm },
  section: { gap: spacing.sm, marginTop: spacing.xs },
  heading: { paddingLeft: spacing.xs },
}));
