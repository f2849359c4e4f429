import type { LocationService } from '@/device/location';
import type { PermissionStatus } from '@/device/permissions';
import type { Position } from '@/domain/distance';

const PERMISSION_STATUSES: Record<PermissionState, PermissionStatus> = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'blocked',
};

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSION_STATUSES[state];
}

function getPosition(): Promise<Position> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy }),
      reject,
    ),
  );
}

export const browserLocation: LocationService = {
  getPermission,
  getPosition,
  // A browser prompts only when a position is requested.
  requestPermission: () => getPosition().then(getPermission, getPermission),
};
