import type { AxiosInstance } from 'axios';

import type { PasswordChangeRequest } from '../generated/schema';

export async function changePassword(
  api: AxiosInstance,
  passwords: PasswordChangeRequest,
): Promise<void> {
  await api.post('/auth/change-password', passwords);
}
