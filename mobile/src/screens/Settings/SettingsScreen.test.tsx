import { createErrorResponse, FakeResponse } from '@test/fakes/server';
import { createFakeServices, type FakeServices } from '@test/fakeServices';
import { press } from '@test/interactions';
import { openSettings } from '@test/settings';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const getProfileChanges = ({ server }: FakeServices) =>
  server.getRequests('PUT /profile').map(({ body }) => body);

describe('profile', () => {
  it.each([
    ['Change role', /^Case manager/, 'Case manager', { role: 'professional' }],
    ['Change county', 'Ashe', 'Ashe County', { county: 'Ashe' }],
  ])('"%s" shows and sends the choice', async (button, choice, expectedText, expectedChange) => {
    const services = await openSettings();

    await press('button', button);
    await press('radio', choice);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await waitFor(() => expect(getProfileChanges(services)).toEqual([expectedChange]));
  });

  it('sends the veteran switch', async () => {
    const services = await openSettings();

    await press('switch', /^Veteran/);

    await waitFor(() => expect(getProfileChanges(services)).toEqual([{ isVeteran: true }]));
  });
});

describe('location', () => {
  it('prompts for the permission and shows the answer', async () => {
    await openSettings();

    await press('button', 'Allow location');

    expect(await screen.findByText('Allowed')).toBeOnTheScreen();
  });

  it('links to the system settings when blocked, and shows the status on return', async () => {
    const services = createFakeServices();
    services.location.setPermission('blocked');
    await openSettings(services);

    await press('button', 'Phone settings for location');
    await act(() => focusManager.setFocused(false));
    services.location.setPermission('granted');
    await act(() => focusManager.setFocused(true));

    expect(services.links.openSettings).toHaveBeenCalledTimes(1);
    expect(await screen.findByText('Allowed')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('erases the phone at once when nothing is unsent', async () => {
    const services = await openSettings();

    await press('button', /^Sign out/);

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
    await waitFor(() => expect(services.keyValueStore.items.size).toBe(0));
  });

  it('asks first when an edit is unsent', async () => {
    const services = await openSettings();
    await act(() => services.network.setOnline(false));
    await press('switch', /^Veteran/);

    await press('button', /^Sign out/);

    expect(screen.getByText(/^1 change is only on this phone/)).toBeOnTheScreen();
    expect(services.secureStore.items.has('token')).toBe(true);
  });
});

describe('data download', () => {
  async function downloadData(services: FakeServices) {
    await openSettings(services);
    await press('button', /^Download my data/);
    await press('button', 'Download');
  }

  it('saves the export with the token in a header', async () => {
    const services = createFakeServices();

    await downloadData(services);

    expect(await screen.findByText('Your data is saved.')).toBeOnTheScreen();
    expect(services.files.download).toHaveBeenCalledWith({
      name: 'stepwell-data.json',
      url: 'https://api.example.com/account/export',
      headers: { Authorization: `Bearer ${services.secureStore.items.get('token')}` },
    });
  });

  it('reports no success when the directory picker is cancelled', async () => {
    const services = createFakeServices();
    services.files.download.mockResolvedValue(false);

    await downloadData(services);

    expect(await screen.findByRole('button', { name: 'Download', busy: false })).toBeEnabled();
    expect(screen.queryByText('Your data is saved.')).toBeNull();
  });

  it('reports a failure', async () => {
    const services = createFakeServices();
    services.files.download.mockRejectedValue(new Error('disk full'));

    await downloadData(services);

    expect(await screen.findByText(/^We couldn't download your data/)).toBeOnTheScreen();
  });
});

describe('password change', () => {
  async function submitPasswords(response: FakeResponse) {
    const services = createFakeServices();
    services.server.handle('POST /auth/change-password', () => response);
    await openSettings(services);
    await press('button', 'Change password');
    await fireEvent.changeText(await screen.findByLabelText('Current password'), 'old phrase');
    await fireEvent.changeText(screen.getByLabelText('New password'), 'new long phrase');
    await press('button', 'Save new password');
    return services;
  }

  it('sends both passwords and confirms', async () => {
    const { server } = await submitPasswords(new FakeResponse(204));

    expect(await screen.findByText('Your password is changed.')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/change-password')[0].body).toEqual({
      currentPassword: 'old phrase',
      newPassword: 'new long phrase',
    });
  });

  it.each([
    [/isn't your current password/, createErrorResponse(400, 'wrong_password')],
    [/easy to guess/, createErrorResponse(400, 'invalid', { newPassword: ['Too common.'] })],
    [/Too many tries/, createErrorResponse(429, 'throttled')],
  ])('shows %s and keeps the input', async (expectedMessage, response) => {
    await submitPasswords(response);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('new long phrase')).toBeOnTheScreen();
  });
});

it.each([
  ['chat', 1],
  ['catalog', 0],
] as const)('the privacy page of a %s server mentions AI %d times', async (planner, count) => {
  await openSettings(createFakeServices({ planner }));

  await press('button', /^Your privacy/);

  await screen.findByText('How plans are made');
  expect(screen.queryAllByText(/An AI service/)).toHaveLength(count);
});

it("the credits show a publisher's required attribution", async () => {
  const services = createFakeServices();
  const credit = { publisher: 'Test Agency', url: '', attributions: ['Courtesy of the agency'] };
  services.server.handle('GET /resources/credits', () => [credit]);
  await openSettings(services);

  await press('button', /^Credits/);

  expect(await screen.findByText('Courtesy of the agency')).toBeOnTheScreen();
});
