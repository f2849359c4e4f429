import { createStyles } from '@/theme/createStyles';

const AVATAR_SIZE = 56;

export const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  // A long email moves below the avatar instead of breaking mid-word beside it.
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  avatar: {
    minWidth: AVATAR_SIZE,
    minHeight: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
  identityTexts: { flexShrink: 1, gap: spacing.xxs },
  section: { gap: spacing.md, paddingTop: spacing.xs },
  card: { gap: spacing.xxs },
  valueRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  value: { flexShrink: 1 },
}));
