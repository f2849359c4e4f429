import type { ReactElement } from 'react';

import type { Category, Resource } from '@/api/generated/schema';
import { useAppTheme } from '@/theme/useAppTheme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface ResourceTileProps {
  resource: Resource;
  /** Selects the tint. Defaults to the resource's first category. */
  category?: Category | null;
  size?: number;
}

export function ResourceTile({ resource, category, size }: ResourceTileProps): ReactElement {
  const { categories, tones } = useAppTheme();
  const tintCategory = category ?? resource.categories[0];
  const colors = resource.active && tintCategory ? categories[tintCategory] : tones.neutral;
  return <IconTile icon={resource.typeIcon as IconName} colors={colors} size={size} />;
}
