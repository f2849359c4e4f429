import type { ReactElement } from 'react';

import type { Category } from '@/api/generated/schema';
import { useAppTheme } from '@/theme/useAppTheme';

import { categoryIcons } from './categoryIcons';
import { IconTile } from './IconTile';

interface CategoryTileProps {
  category: Category;
  size?: number;
}

export function CategoryTile({ category, size }: CategoryTileProps): ReactElement {
  const { categories } = useAppTheme();
  return <IconTile icon={categoryIcons[category]} colors={categories[category]} size={size} />;
}
