import type { PermissionResponse } from 'expo';

/** `blocked` means that the system shows no further prompt: only its settings can grant access. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted';
  if (!response.canAskAgain) return 'blocked';
  return response.status === 'denied' ? 'denied' : 'undetermined';
}
