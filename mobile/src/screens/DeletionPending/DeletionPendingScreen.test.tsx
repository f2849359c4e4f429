import { createErrorResponse } from '@test/fakes/server';
import type { FakeServices } from '@test/fakeServices';
import { press } from '@test/interactions';
import { restartApp } from '@test/renderApp';
import { openSettings } from '@test/settings';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DELETION_RETRY_INTERVAL_MS } from '@/api/account/useAccountDeletion';

const CONFIRMATION = { deleted: true };
const UNAVAILABLE = createErrorResponse(503, 'service_unavailable');

function setDeletionResponse({ server }: FakeServices, response: unknown) {
  server.handle('DELETE /account', () => response);
}

async function requestDeletion(response: unknown, typedWord = 'DELETE') {
  const services = await openSettings();
  setDeletionResponse(services, response);
  await press('button', 'Delete account');
  await press('button', 'Continue');
  await fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), typedWord);
  await press('button', 'Delete forever');
  return services;
}

async function enterPendingDeletion() {
  const services = await requestDeletion(UNAVAILABLE);
  await screen.findByText('Deletion pending');
  return services;
}

const countStoredItems = ({ keyValueStore, secureStore }: FakeServices) =>
  keyValueStore.items.size + secureStore.items.size;

afterEach(() => jest.useRealTimers());

it('sends nothing until DELETE is typed', async () => {
  const { server } = await requestDeletion(CONFIRMATION, 'DELET');

  expect(screen.getByRole('button', { name: 'Delete forever' })).toBeDisabled();
  expect(server.getRequests('DELETE /account')).toEqual([]);
});

it('signs out and erases the phone when the server confirms', async () => {
  const services = await requestDeletion(CONFIRMATION);

  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
  await waitFor(() => expect(countStoredItems(services)).toBe(0));
});

it('stays pending after a restart, and requests nothing but the deletion', async () => {
  const services = await enterPendingDeletion();
  services.server.requests.length = 0;

  await restartApp(services);

  expect(await screen.findByText('Deletion pending')).toBeOnTheScreen();
  expect(services.server.requests.map(({ route }) => route)).toEqual(['DELETE /account']);
});

it('retries on an interval until the server confirms', async () => {
  jest.useFakeTimers();
  const services = await enterPendingDeletion();
  setDeletionResponse(services, CONFIRMATION);

  await act(() => jest.advanceTimersByTimeAsync(DELETION_RETRY_INTERVAL_MS));

  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
});

it('erases the phone on a 401, and does not claim that the account is deleted', async () => {
  const services = await enterPendingDeletion();
  setDeletionResponse(services, createErrorResponse(401, 'authentication_failed'));

  await press('button', 'Try now');

  expect(await screen.findByText(/^This phone is cleared/)).toBeOnTheScreen();
  await waitFor(() => expect(countStoredItems(services)).toBe(0));
});
