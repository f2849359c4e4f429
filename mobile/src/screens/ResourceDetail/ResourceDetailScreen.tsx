import type { ReactNode } from 'react';

export function ResourceDetailScreen(): ReactNode {
  return null;
}
