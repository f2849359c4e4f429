import { createStyles } from '@/theme/createStyles';

const AVATAR_SIZE = 56;

export const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    minWidth: AVATAR_SIZE,
    minHeight: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
  identityTexts: { flex: 1, gap: spacing.xxs },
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
