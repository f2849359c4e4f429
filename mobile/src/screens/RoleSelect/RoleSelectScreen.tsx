import type { ReactNode } from 'react';

export function RoleSelectScreen(): ReactNode {
  return null;
}
