import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ spacing }) => ({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
