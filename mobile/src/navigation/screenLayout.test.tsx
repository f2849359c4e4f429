import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakeServices';
import { renderSignedInApp } from '@test/renderApp';

jest.mock('@/screens/Home/HomeScreen', () => ({
  HomeScreen() {
    throw new Error('render failed');
  },
}));

test('urgent help stays reachable when a screen fails to render', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  await renderSignedInApp(createFakeServices());
  await screen.findByText('Something went wrong');

  await userEvent.press(screen.getByRole('button', { name: 'Get help now' }));

  expect(await screen.findByRole('button', { name: /^Call 9.?1.?1/ })).toBeOnTheScreen();
});
