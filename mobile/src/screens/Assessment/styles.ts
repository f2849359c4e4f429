import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  content: { gap: spacing.xl, paddingTop: spacing.md },
  savedIndicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  savedText: { flexShrink: 1 },
  segments: { flexDirection: 'row', gap: spacing.xs, paddingBottom: spacing.sm },
  segment: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.outlineVariant,
  },
  segmentFill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  question: { gap: spacing.sm },
  questionTexts: { gap: spacing.xs },
  titleGap: { paddingBottom: spacing.sm },
  stack: { gap: spacing.md },
  option: { flexGrow: 1 },
  narrowChip: { gap: spacing.xxs, paddingHorizontal: spacing.xxs },
}));
