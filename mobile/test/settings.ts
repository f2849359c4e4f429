import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from './fakeServices';
import { renderSignedInApp } from './renderApp';

export async function press(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function openSettings(services = createFakeServices()) {
  await renderSignedInApp(services);
  await press('tab', 'Settings');
  return services;
}
