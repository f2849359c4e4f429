import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ colors, pastels, radii, spacing }) => ({
  introduction: { gap: spacing.sm, paddingTop: spacing.sm },
  titleRow: { justifyContent: 'space-between' },
  hero: {
    height: 188,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: spacing.xxl,
    borderRadius: radii.largeCard,
    borderCurve: 'continuous',
    overflow: 'hidden',
    backgroundColor: pastels.blue.tint,
  },
  sky: { position: 'absolute', top: 0, left: 0 },
  stepColumn: { flex: 1, alignItems: 'center', gap: spacing.sm },
  // The overlap hides the seam between steps of fractional width.
  step: {
    alignSelf: 'stretch',
    marginRight: -1,
    borderTopLeftRadius: radii.thumbnail,
    backgroundColor: colors.accent,
  },
  actions: { gap: spacing.xs },
  privacyNote: { paddingVertical: spacing.md },
}));
