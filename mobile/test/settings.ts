import { createFakeServices } from './fakeServices';
import { press } from './interactions';
import { renderSignedInApp } from './renderApp';

export async function openSettings(services = createFakeServices()) {
  await renderSignedInApp(services);
  await press('tab', 'Settings');
  return services;
}
