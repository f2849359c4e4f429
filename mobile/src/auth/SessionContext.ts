import { createContext, use, useSyncExternalStore } from 'react';

import type { Account } from './account';
import type { SessionManager, SessionState } from './sessionManager';

export const SessionContext = createContext<SessionManager | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useSessionManager(): SessionManager {
  const manager = use(SessionContext);
  if (!manager) throw new Error('useSessionManager requires a SessionContext provider');
  return manager;
}

export function useSessionState(): SessionState {
  const manager = useSessionManager();
  return useSyncExternalStore(manager.subscribe, manager.getState);
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in session');
  return account;
}
