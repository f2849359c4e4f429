import type { ReactNode } from 'react';

export function GeneratingScreen(): ReactNode {
  return null;
}
