import { createStyles } from '@/theme/createStyles';

const DISC_SIZE = 88;

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  state: { paddingHorizontal: 0, paddingVertical: spacing.lg },
  fullWidth: { alignSelf: 'stretch' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  pulse: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  stageMark: { width: spacing.xxl, alignItems: 'center' },
}));
