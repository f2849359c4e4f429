import { installBackButton, press } from '@test/interactions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, FakeResponse } from '@test/fakes/server';
import { createFakeServices, type FakeServices } from '@test/fakeServices';
import { buildProfile, USER_ID } from '@test/profile';
import { renderApp, renderSignedInApp } from '@test/renderApp';

const EMAIL = 'user@example.com';
const PASSWORD = 'correct horse battery';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices({ role: null });
  const session = { token: 'token', userId: USER_ID };
  services.server.handle('POST /auth/signup', () => session);
  services.server.handle('POST /auth/signin', () => session);
  services.server.handle('POST /auth/reset-request', () => new FakeResponse(204));
  services.server.handle('POST /auth/reset-confirm', () => new FakeResponse(204));
});

const fillField = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const findRoleSelect = () => screen.findByText('What brings you here?');
const getBodies = (route: string) => services.server.getRequests(route).map(({ body }) => body);

async function submitCredentials(mode: string, email = EMAIL, password = PASSWORD) {
  await renderApp(services);
  await press('tab', mode);
  await fillField('Email', email);
  await fillField('Password', password);
  await press('button', mode);
}

describe('sign-up and sign-in', () => {
  test('the email is trimmed and the password is sent as typed', async () => {
    await submitCredentials('Create account', ` ${EMAIL} `, ` ${PASSWORD} `);

    await findRoleSelect();
    expect(getBodies('POST /auth/signup')).toEqual([{ email: EMAIL, password: ` ${PASSWORD} ` }]);
  });

  test('a short password is refused without a request', async () => {
    await submitCredentials('Create account', EMAIL, 'short');

    expect(await screen.findByText(/^Too short/)).toBeOnTheScreen();
    expect(getBodies('POST')).toEqual([]);
  });

  test.each([
    ['Create account', createErrorResponse(400, 'invalid', { password: ['x'] }), /easy to guess/],
    ['Create account', createErrorResponse(409, 'email_taken'), /already has an account/],
    ['Sign in', createErrorResponse(401, 'invalid_credentials'), /isn't right/],
    ['Sign in', createErrorResponse(429, 'throttled'), /Too many tries/],
  ])('%s explains refusal %#', async (mode, response, expectedText) => {
    services.server.handle('POST /auth/:action', () => response);

    await submitCredentials(mode);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('Retry signs in once the server is reachable', async () => {
    services.network.setOnline(false);
    await submitCredentials('Sign in');
    await screen.findByText("Can't connect");
    services.network.setOnline(true);

    await press('button', 'Retry');

    expect(await findRoleSelect()).toBeOnTheScreen();
  });
});

describe('an expired session', () => {
  const getStoredKeys = () =>
    [services.keyValueStore, services.fileStore, services.secureStore].flatMap(({ items }) => [
      ...items.keys(),
    ]);

  beforeEach(() =>
    services.server.handle('GET /profile', () => createErrorResponse(401, 'authentication_failed')),
  );

  test('opens on sign-in with a notice', async () => {
    await renderSignedInApp(services);

    expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Sign in' })).toBeSelected();
  });

  test("offers to erase the account's key and data without signing in", async () => {
    await renderSignedInApp(services);
    await press('button', 'Remove my data from this phone');

    await press('button', 'Remove');

    expect(await screen.findByText('Your data is removed from this phone.')).toBeOnTheScreen();
    expect(screen.queryByText('You were signed out')).toBeNull();
    expect(getStoredKeys()).toEqual([]);
  });

  test('reports a failure to erase, and keeps the offer', async () => {
    await renderSignedInApp(services);
    await press('button', 'Remove my data from this phone');
    services.secureStore.removeItem = () => Promise.reject(new Error('keychain unavailable'));

    await press('button', 'Remove');

    expect(await screen.findByText(/^We couldn't remove/)).toBeOnTheScreen();
    expect(screen.getByText('You were signed out')).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function requestCode() {
    await renderApp(services);
    await press('tab', 'Sign in');
    await fillField('Email', EMAIL);
    await press('button', 'Forgot your password?');
    await press('button', 'Send code');
    await screen.findByLabelText('Code');
  }

  async function submitCode(code: string) {
    await requestCode();
    await fillField('Code', code);
    await fillField('New password', PASSWORD);
    await press('button', 'Save and sign in');
  }

  test('a code typed with spaces resets the password and signs in', async () => {
    await submitCode('1234 5678');

    await findRoleSelect();
    expect(getBodies('POST /auth/reset-confirm')).toEqual([
      { email: EMAIL, code: '12345678', password: PASSWORD },
    ]);
  });

  test("Android's back button returns from the code to the email", async () => {
    const pressBackButton = installBackButton();
    await requestCode();

    await pressBackButton();

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  test('a wrong code is reported at its field', async () => {
    services.server.handle('POST /auth/reset-confirm', () =>
      createErrorResponse(400, 'invalid_code'),
    );

    await submitCode('00000000');

    expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();
  });

  test('a new code clears the refused one and its error', async () => {
    services.server.handle('POST /auth/reset-confirm', () =>
      createErrorResponse(400, 'invalid_code'),
    );
    await submitCode('00000000');
    await screen.findByText(/^That code is wrong/);

    await press('button', 'Send a new code');

    await screen.findByText(/^We sent a new code/);
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
    expect(screen.queryByText(/^That code is wrong/)).toBeNull();
  });

  test('a failed sign-in after the reset returns to Welcome', async () => {
    services.server.handle('POST /auth/signin', () => createErrorResponse(503, 'unavailable'));

    await submitCode('12345678');

    expect(await screen.findByText(/Sign in with the new one/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

test('Continue without a role asks for one', async () => {
  await renderSignedInApp(services);

  await press('button', 'Continue');

  expect(screen.getByText('Pick the one that fits best.')).toBeOnTheScreen();
});

describe('Get help now', () => {
  test('each button opens its number, signed out and offline', async () => {
    services.network.setOnline(false);
    await renderApp(services);
    await press('button', 'Get help now');

    for (const button of await screen.findAllByRole('button', { name: /^(Call|Text) / })) {
      await fireEvent.press(button);
    }

    expect(services.links.openUrl.mock.calls.flat()).toEqual([
      'tel:911',
      'tel:988',
      'sms:988',
      'tel:988',
      'sms:838255',
      'tel:211',
      'tel:+18557337762',
      'tel:+18007997233',
    ]);
  });

  test('Back works when the profile arrives while the screen is open', async () => {
    const profileResponse = Promise.withResolvers();
    services.server.handle('GET /profile', () => profileResponse.promise);
    await renderSignedInApp(services);
    await press('button', 'Get help now');
    profileResponse.resolve(buildProfile({ role: null }));
    await waitFor(() =>
      expect(screen.queryByLabelText('Loading', { includeHiddenElements: true })).toBeNull(),
    );

    await press('button', 'Back');

    expect(await findRoleSelect()).toBeOnTheScreen();
  });
});
