import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  state: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  advice: { alignSelf: 'stretch' },
}));
