import type { ReactNode } from 'react';

export function PlanDetailScreen(): ReactNode {
  return null;
}
