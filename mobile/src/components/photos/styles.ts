import { createStyles } from '@/theme/createStyles';

export const useStyles = createStyles(({ border, colors, radii, spacing }) => ({
  section: { gap: spacing.md },
  card: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  thumbnail: {
    ...border,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceVariant,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
  badge: {
    ...border,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
