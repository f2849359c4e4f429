import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ border, radii, shadow, spacing }) => ({
  content: { gap: spacing.md, paddingBottom: spacing.md },
  page: {
    ...border,
    ...shadow,
    flex: 1,
    minHeight: 220,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
  explanation: { gap: spacing.xs, paddingHorizontal: spacing.xs },
}));
