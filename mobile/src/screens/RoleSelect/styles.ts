import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  content: { paddingTop: spacing.xxxl },
}));
