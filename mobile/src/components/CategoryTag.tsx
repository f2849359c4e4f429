import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/api/generated/schema';
import { useAppTheme } from '@/theme/useAppTheme';

import { categoryIcons } from './categoryIcons';
import { Tag } from './Tag';

interface CategoryTagProps {
  category: Category;
  /** Uses the surface fill, for a tag on a pastel card. */
  isOnTint?: boolean;
}

export function CategoryTag({ category, isOnTint = false }: CategoryTagProps): ReactElement {
  const { t } = useTranslation();
  const { categories, colors } = useAppTheme();
  const { tint, ink } = categories[category];
  return (
    <Tag
      label={t(`categories.${category}.short`)}
      icon={categoryIcons[category]}
      colors={{ tint: isOnTint ? colors.surface : tint, ink }}
    />
  );
}
