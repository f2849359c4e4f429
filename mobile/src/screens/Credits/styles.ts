import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  otherSources: { gap: spacing.sm, padding: spacing.lg },
}));
