import type { Position } from '@/domain/distance';

import { createFakePermission, type FakePermissionOptions } from './permission';

export const POSITIONS = {
  raleigh: { lat: 35.7796, lng: -78.6382, accuracyMeters: 20 },
  danville: { lat: 36.586, lng: -79.395, accuracyMeters: 20 },
  wakeDurhamBoundary: { lat: 35.885, lng: -78.812, accuracyMeters: 3000 },
} satisfies Record<string, Position>;

interface FakeLocationOptions extends FakePermissionOptions {
  /** With null, getPosition never settles. */
  position?: Position | null;
}

export function createFakeLocation({
  position = POSITIONS.raleigh,
  ...permissionOptions
}: FakeLocationOptions = {}) {
  return {
    ...createFakePermission(permissionOptions),
    getPosition: jest.fn(() => new Promise<Position>((resolve) => position && resolve(position))),
  };
}
