import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  introduction: { gap: spacing.sm, paddingTop: spacing.sm },
  titleRow: { justifyContent: 'space-between', columnGap: 0 },
  illustration: { alignItems: 'center', paddingVertical: spacing.xs },
  actions: { gap: spacing.xs },
  privacyNote: { paddingVertical: spacing.md },
}));
