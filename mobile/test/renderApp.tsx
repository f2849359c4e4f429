import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import type { FakeServices } from './fakeServices';
import { signIn } from './session';

/** Launches the whole app on the fake phone. */
export function renderApp(services: FakeServices) {
  return render(<App services={services} />);
}

export async function renderSignedInApp(services: FakeServices) {
  await signIn(services);
  return renderApp(services);
}

/** Kills the app and launches it again. Only the phone's storage survives. */
export async function restartApp(services: FakeServices) {
  await screen.unmount();
  return renderApp(services);
}
