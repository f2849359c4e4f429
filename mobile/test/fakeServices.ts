import type { Profile } from '@/api/generated/schema';
import type { DeviceServices } from '@/device/services';

import { fakeDatePicker } from './fakes/datePicker';
import { createFakeFiles, createFakePdf } from './fakes/files';
import { createFakeLocation } from './fakes/location';
import { createFakeMapView } from './fakes/mapView';
import { createFakeNetwork } from './fakes/network';
import { createFakeNotifications } from './fakes/notifications';
import { createFakePhotoPicker } from './fakes/photoPicker';
import { createFakeServer } from './fakes/server';
import { createFakeStore, fakeCrypto } from './fakes/storage';
import { buildProfile } from './profile';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** One phone, and a server that holds an account with no plans. */
export function createFakeServices(profileOverrides: Partial<Profile> = {}) {
  const network = createFakeNetwork();
  const server = createFakeServer(network);
  const profile = buildProfile(profileOverrides);
  server.handle('GET /profile', () => profile);
  server.handle('PUT /profile', ({ body }) => Object.assign(profile, body));
  server.handle('GET /plans', () => []);
  server.handle('GET /drafts', () => []);
  server.handle('GET /steps/:id/attachments', () => []);

  return {
    clipboard: { copyText: jest.fn(async () => true) },
    crypto: fakeCrypto,
    datePicker: fakeDatePicker,
    files: createFakeFiles(),
    fileStore: createFakeStore(),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    keyValueStore: createFakeStore(),
    links: { openUrl: jest.fn(async () => true), openSettings: jest.fn(async () => undefined) },
    location: createFakeLocation(),
    MapView: createFakeMapView(),
    network,
    notifications: createFakeNotifications(),
    pdf: createFakePdf(),
    photoPicker: createFakePhotoPicker(),
    secureStore: createFakeStore(),
    server,
    splashScreen: { preventAutoHide: jest.fn(), hide: jest.fn() },
    textSize: { getFontScale: () => 1, subscribe: () => () => undefined },
  } satisfies DeviceServices;
}
