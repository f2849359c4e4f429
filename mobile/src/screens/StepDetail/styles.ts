import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  content: { gap: spacing.xl },
  headerCard: { gap: spacing.md },
  categoryRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  categoryTexts: { flex: 1, gap: spacing.xs },
  tags: { gap: spacing.xs },
  doneRow: {
    marginTop: spacing.xs,
    borderRadius: radii.thumbnail,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  section: { gap: spacing.sm + spacing.xxs },
  // The touch target overlaps the gaps, so that the heading keeps the spacing of the others.
  headerAction: { marginVertical: -spacing.sm },
  addTask: {
    minHeight: sizes.row,
    justifyContent: 'flex-start',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg + spacing.xxs,
  },
  removeResource: { alignSelf: 'flex-end' },
  footnote: { paddingHorizontal: spacing.xs },
}));
