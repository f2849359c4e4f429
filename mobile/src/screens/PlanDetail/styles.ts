import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  fill: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  toolbarActions: { flex: 1, justifyContent: 'flex-end' },
  toolbarButton: { gap: spacing.xs, paddingHorizontal: spacing.md + spacing.xxs },

  summary: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  summaryCard: { gap: spacing.md },
  notice: { paddingHorizontal: spacing.xs },
  releaseDate: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  releaseDateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },

  chipBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.lg,
    backgroundColor: colors.background,
  },
  // The scroller ends under the centre of the round button, which covers its straight edge.
  chipScroller: { marginRight: -sizes.touchTarget / 2 },
  chips: {
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: sizes.touchTarget / 2 + spacing.sm,
  },
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },

  stepCard: {
    flexDirection: 'row',
    gap: 0,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.xs,
  },
  stepBody: { flex: 1, gap: spacing.sm, paddingVertical: spacing.md, paddingRight: spacing.md },
  stepTitleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  tags: { gap: spacing.xs },
  resourceStrip: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    borderCurve: 'continuous',
    backgroundColor: colors.primaryContainer,
  },
  resourceLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  categoryChip: { paddingHorizontal: spacing.xxs },
  footer: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
