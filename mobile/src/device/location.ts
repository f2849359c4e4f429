import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Position } from '@/domain/distance';

import { type PermissionStatus, toPermissionStatus } from './permissions';

const MAX_POSITION_AGE_MS = 2 * 60_000;
/** The accuracy of Android's approximate location, assumed when the system reports none. */
const COARSE_ACCURACY_METERS = 3_000;

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when location services are off. It may never settle, so callers set a timeout. */
  getPosition(): Promise<Position>;
}

export const nativeLocation: LocationService = {
  getPermission: async () => toPermissionStatus(await getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await requestForegroundPermissionsAsync()),
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      // The default shows a system dialog on Android, although a screen may locate unprompted.
      (await getCurrentPositionAsync({
        accuracy: Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyMeters: coords.accuracy ?? COARSE_ACCURACY_METERS,
    };
  },
};
