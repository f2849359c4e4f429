import { createFakeLocation, POSITIONS } from '@test/fakes/location';
import { act, renderHook } from '@testing-library/react-native';

import { DeviceContext } from '@/device/DeviceContext';

import { POSITION_TIMEOUT_MS, useDeviceCounty } from './useDeviceCounty';

async function renderDeviceCounty(location) {
  const wrapper = ({ children }) => <DeviceContext value={{ location }}>{children}</DeviceContext>;
  return (await renderHook(useDeviceCounty, { wrapper })).result;
}

afterEach(() => jest.useRealTimers());

test('locate finds the county and exposes the position', async () => {
  const result = await renderDeviceCounty(createFakeLocation());

  await act(() => result.current.locate());

  expect(result.current.state).toEqual({ status: 'found', county: 'Wake' });
  expect(result.current.position).toEqual(POSITIONS.raleigh);
});

test('locate reports a denied permission without reading the position', async () => {
  const location = createFakeLocation({ permissionAfterRequest: 'denied' });
  const result = await renderDeviceCounty(location);

  await act(() => result.current.locate());

  expect(result.current.state).toEqual({ status: 'denied' });
  expect(location.getPosition).not.toHaveBeenCalled();
});

test('locate times out when the position never arrives', async () => {
  jest.useFakeTimers();
  const result = await renderDeviceCounty(createFakeLocation({ position: null }));

  await act(async () => void result.current.locate());
  expect(result.current.state).toEqual({ status: 'locating' });
  await act(() => jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS));

  expect(result.current.state).toEqual({ status: 'timedOut' });
});

test('locate resolves when location services are off', async () => {
  const location = createFakeLocation();
  location.getPosition.mockRejectedValue(new Error('Location services are disabled'));
  const result = await renderDeviceCounty(location);

  await act(() => result.current.locate());

  expect(result.current.state).toEqual({ status: 'timedOut' });
});

test('locateIfPermitted does not prompt', async () => {
  const location = createFakeLocation();
  const result = await renderDeviceCounty(location);

  await act(() => result.current.locateIfPermitted());

  expect(result.current.state).toEqual({ status: 'idle' });
  expect(location.requestPermission).not.toHaveBeenCalled();
});

test('locateIfPermitted uses an earlier permission', async () => {
  const location = createFakeLocation({ permission: 'granted', position: POSITIONS.danville });
  const result = await renderDeviceCounty(location);

  await act(() => result.current.locateIfPermitted());

  expect(result.current.state).toEqual({ status: 'outside' });
});
