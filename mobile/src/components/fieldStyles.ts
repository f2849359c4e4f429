import { createStyles } from '@/theme/createStyles';

/** The box that text fields, search fields and picker rows share. */
export const useFieldStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  disabled: { borderColor: colors.outlineVariant, backgroundColor: colors.surfaceVariant },
  // A line height would misplace the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
