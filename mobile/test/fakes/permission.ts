import type { PermissionStatus } from '@/device/permissions';

export interface FakePermissionOptions {
  permission?: PermissionStatus;
  /** The user's answer to the system prompt. */
  permissionAfterRequest?: PermissionStatus;
}

export function createFakePermission({
  permission = 'undetermined',
  permissionAfterRequest = 'granted',
}: FakePermissionOptions) {
  let status = permission;
  return {
    getPermission: jest.fn(async () => status),
    requestPermission: jest.fn(async () => {
      if (status === 'undetermined' || status === 'denied') status = permissionAfterRequest;
      return status;
    }),
    /** Simulates a change in the system settings. */
    setPermission(newStatus: PermissionStatus) {
      status = newStatus;
    },
  };
}
