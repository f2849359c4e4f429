import { createApiClient } from '@/api/client';
import type { ResetConfirmRequest, Session, SignInRequest } from '@/api/generated/schema';
import { useDevice } from '@/device/DeviceContext';

import { useSessionManager } from './SessionContext';

/** Each function rejects with an ApiError. */
interface AuthRequests {
  signIn(credentials: SignInRequest): Promise<void>;
  signUp(credentials: SignInRequest): Promise<void>;
  requestResetCode(email: string): Promise<void>;
  confirmReset(request: ResetConfirmRequest): Promise<void>;
}

export function useAuthRequests(): AuthRequests {
  const manager = useSessionManager();
  const api = createApiClient(useDevice().server);

  async function startSession(path: string, credentials: SignInRequest) {
    await manager.start((await api.post<Session>(path, credentials)).data);
  }

  return {
    signIn: (credentials) => startSession('/auth/signin', credentials),
    signUp: (credentials) => startSession('/auth/signup', credentials),
    requestResetCode: (email) => api.post('/auth/reset-request', { email }),
    confirmReset: (request) => api.post('/auth/reset-confirm', request),
  };
}
