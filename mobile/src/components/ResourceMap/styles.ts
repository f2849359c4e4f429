import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ colors, radii, spacing, typography }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  overlay: { position: 'absolute', left: 0, right: 0, overflow: 'hidden' },
  error: { flexGrow: 1 },
  errorState: { gap: spacing.md, paddingVertical: spacing.sm },
  errorActions: { alignSelf: 'stretch' },
  // Where the uncovered area is short, the buttons wrap into a second column.
  controls: {
    flex: 1,
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.md,
  },
  attribution: {
    position: 'absolute',
    left: spacing.lg,
    bottom: spacing.xs,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    color: colors.onSurfaceVariant,
    fontFamily: typography.body.fontFamily,
  },
}));
