import { SessionManager } from '@/auth/sessionManager';

import type { FakeServices } from './fakeServices';
import { USER_ID } from './profile';

export function getAccount(manager: SessionManager) {
  const state = manager.getState();
  if (state.status !== 'signedIn') throw new Error(`expected signedIn, got ${state.status}`);
  return state.account;
}

/** Stores a session on the fake phone, as a sign-in does, and returns its manager. */
export async function signIn(services: FakeServices, userId = USER_ID) {
  const manager = new SessionManager(services);
  await manager.start({ userId, token: `token-${userId}` });
  return manager;
}

/** Returns the manager of a new process on the same phone. */
export async function restartSession(services: FakeServices) {
  const manager = new SessionManager(services);
  await manager.restore();
  return manager;
}
