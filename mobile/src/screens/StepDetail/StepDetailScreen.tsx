import type { ReactNode } from 'react';

export function StepDetailScreen(): ReactNode {
  return null;
}
