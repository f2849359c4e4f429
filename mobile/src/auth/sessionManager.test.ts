import { createErrorResponse, FakeResponse } from '@test/fakes/server';
import { createFakeServices } from '@test/fakeServices';
import { USER_ID } from '@test/profile';
import { getAccount, restartSession, signIn } from '@test/session';
import * as z from 'zod/mini';

import { UNSENT_PHOTOS } from '@/api/photos/photoCache';
import { updateSavedValue } from '@/api/savedValue';

async function signInWithNote() {
  const services = createFakeServices();
  const manager = await signIn(services);
  await getAccount(manager).storage.write('note', 'marker text');
  return { services, manager };
}

const readNote = (manager) => getAccount(manager).storage.read('note', z.string());

test('a restart resumes the session without a request', async () => {
  const { services } = await signInWithNote();

  const manager = await restartSession(services);

  expect(await readNote(manager)).toBe('marker text');
  expect(services.server.requests).toEqual([]);
});

test('a token that outlived an uninstall is deleted', async () => {
  const { services } = await signInWithNote();
  services.keyValueStore.items.clear();

  const manager = await restartSession(services);

  expect(manager.getState().status).toBe('signedOut');
  expect(services.secureStore.items.has('token')).toBe(false);
});

test.each([
  ['returns null', async () => null],
  ['throws', () => Promise.reject(new Error('decryption failed'))],
])('unreadable data is cleared when reading its key %s', async (_, getItem) => {
  const { services } = await signInWithNote();
  services.secureStore.getItem = getItem;

  const manager = await restartSession(services);

  expect(manager.getState().status).toBe('signedOut');
  expect([...services.keyValueStore.items.keys()]).toEqual(['userId']);
});

test('sign-out erases the token, the key and the data', async () => {
  const { services, manager } = await signInWithNote();

  await manager.signOut();

  expect([...services.keyValueStore.items, ...services.secureStore.items]).toEqual([]);
});

test('a 401 signs out and keeps the data for the same user', async () => {
  const { services, manager } = await signInWithNote();
  services.server.handle('GET /profile', () => createErrorResponse(401, 'authentication_failed'));

  await expect(getAccount(manager).api.get('/profile')).rejects.toMatchObject({ status: 401 });

  expect(manager.getState()).toEqual({ status: 'signedOut', hasExpired: true });
  expect(await readNote(await signIn(services))).toBe('marker text');
});

test('a connection error does not sign out', async () => {
  const { services, manager } = await signInWithNote();
  services.network.setOnline(false);

  await expect(getAccount(manager).api.get('/profile')).rejects.toMatchObject({ code: 'network' });

  expect(manager.getState().status).toBe('signedIn');
});

test('another user on the same phone cannot read the data', async () => {
  const { services } = await signInWithNote();

  expect(await readNote(await signIn(services, 'other-user-id'))).toBeUndefined();
});

describe("another user's sign-in after a session expired", () => {
  async function switchUser(services, manager) {
    services.server.handle('GET /profile', () => createErrorResponse(401, 'authentication_failed'));
    await expect(getAccount(manager).api.get('/profile')).rejects.toMatchObject({ status: 401 });
    await signIn(services, 'other-user-id');
  }

  test("erases the first user's key and data", async () => {
    const { services, manager } = await signInWithNote();

    await switchUser(services, manager);

    const keys = [...services.keyValueStore.items.keys(), ...services.secureStore.items.keys()];
    expect(keys.filter((key) => key.includes(USER_ID))).toEqual([]);
  });

  test('retains an unsent edit', async () => {
    const { services, manager } = await signInWithNote();
    const { queue } = getAccount(manager).sync;
    queue.enqueue({ type: 'profile', changes: { county: 'Durham' } });
    await queue.flush();

    await switchUser(services, manager);

    expect(getAccount(await signIn(services)).sync.queue.getState().edits).toHaveLength(1);
  });

  test('retains the data while a photo is unsent', async () => {
    const { services, manager } = await signInWithNote();
    const account = getAccount(manager);
    updateSavedValue(account, UNSENT_PHOTOS, () => [{ id: '1', stepId: '2', failure: null }]);
    await account.savedQueries.flush(UNSENT_PHOTOS.queryKey);

    await switchUser(services, manager);

    expect(await readNote(await signIn(services))).toBe('marker text');
  });
});

test('the clock offset survives a restart', async () => {
  const { services, manager } = await signInWithNote();
  const serverTimeMs = Date.now() + 86_400_000;
  const headers = { 'x-server-time': String(serverTimeMs) };
  services.server.handle('GET /profile', () => new FakeResponse(200, {}, headers));
  await getAccount(manager).api.get('/profile');

  const { clock } = getAccount(await restartSession(services));

  expect(clock.getTimeMs()).toBeGreaterThanOrEqual(serverTimeMs);
});
