import type { ReactNode } from 'react';

export function ProfileLoadingScreen(): ReactNode {
  return null;
}
