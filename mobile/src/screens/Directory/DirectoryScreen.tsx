import type { ReactNode } from 'react';

export function DirectoryScreen(): ReactNode {
  return null;
}
