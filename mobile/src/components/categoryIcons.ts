import type { Category } from '@/api/generated/schema';

import type { IconName } from './Icon';

export const categoryIcons: Record<Category, IconName> = {
  employment: 'briefcase-outline',
  housing: 'home-outline',
  health: 'heart-pulse',
  education: 'school-outline',
  legal: 'scale-balance',
  recovery: 'sprout-outline',
  transportation: 'bus',
  financial: 'wallet-outline',
};
