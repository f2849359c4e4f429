export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 36 } as const;

export const radii = {
  checkbox: 9,
  small: 12,
  thumbnail: 18,
  control: 24,
  card: 24,
  tile: 28,
  largeCard: 32,
  sheet: 32,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  control: 52,
  row: 56,
  tabBar: 64,
} as const;

export const motion = {
  pressScale: { button: 0.97, chip: 0.96, row: 0.98, card: 0.985 },
  pressInSpring: { damping: 18, stiffness: 320, mass: 1 },
  pressOutSpring: { damping: 14, stiffness: 260, mass: 1 },
  indicatorSpring: { damping: 16, stiffness: 190, mass: 0.55 },
  sheetSpring: { damping: 22, stiffness: 220, mass: 0.6 },
  entranceMs: 300,
  pulseMs: 800,
} as const;
