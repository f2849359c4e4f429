import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useToday } from './useToday';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-14T23:59:00-04:00') }));
afterEach(() => jest.useRealTimers());

test('the date changes at local midnight', async () => {
  const { result } = await renderHook(useToday);
  expect(result.current).toBe('2027-03-14');

  await act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-03-15');
});

test('the date is read again when the app returns to the foreground', async () => {
  const { result } = await renderHook(useToday);
  const [, notifyChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  jest.setSystemTime(new Date('2027-03-20T08:00:00-04:00'));

  await act(() => notifyChange('active'));

  expect(result.current).toBe('2027-03-20');
});
