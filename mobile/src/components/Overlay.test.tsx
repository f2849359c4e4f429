import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Keyboard, Text } from 'react-native';

import type { StackParams } from '@/navigation/routes';
import { Stack } from '@/navigation/stack';

import { Overlay } from './Overlay';
import { OverlayQueueProvider } from './OverlayQueue';

function createOverlay(name: string, children?: ReactNode) {
  return (
    <Overlay key={name} label={name} placement="bottom" panelStyle={null} onClose={jest.fn()}>
      <Text>{name}</Text>
      {children}
    </Overlay>
  );
}

const renderOverlays = (overlays: ReactNode) =>
  render(<>{overlays}</>, { wrapper: OverlayQueueProvider });
const updateOverlays = (overlays: ReactNode) => screen.rerender(<>{overlays}</>);
const finishDismissal = () => act(() => jest.advanceTimersByTime(1_000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a second overlay waits while the first is open', async () => {
  await renderOverlays([createOverlay('menu'), createOverlay('notice')]);

  await finishDismissal();

  expect(screen.getByText('menu')).toBeOnTheScreen();
  expect(screen.queryByText('notice')).toBeNull();
});

test('an overlay that replaces another is presented after the dismissal', async () => {
  await renderOverlays([createOverlay('menu')]);

  await updateOverlays([createOverlay('dialog')]);

  expect(screen.queryByText('dialog')).toBeNull();
  await finishDismissal();
  expect(screen.getByText('dialog')).toBeOnTheScreen();
});

test('an overlay that closes while waiting does not block the next', async () => {
  await renderOverlays([createOverlay('menu'), createOverlay('notice'), createOverlay('dialog')]);

  await updateOverlays([createOverlay('dialog')]);
  await finishDismissal();

  expect(screen.getByText('dialog')).toBeOnTheScreen();
});

test('a nested overlay is presented above its parent', async () => {
  await renderOverlays(createOverlay('form', createOverlay('calendar')));

  expect(screen.getByText('calendar')).toBeOnTheScreen();
});

test('an overlay of a covered screen does not block the focused screen', async () => {
  const navigation = createNavigationContainerRef<StackParams>();
  await renderOverlays(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Privacy">{() => createOverlay('menu')}</Stack.Screen>
        <Stack.Screen name="Help">{() => createOverlay('dialog')}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  await act(() => navigation.navigate('Help'));
  await finishDismissal();

  expect(screen.getByText('dialog')).toBeOnTheScreen();
  expect(screen.queryByText('menu', { includeHiddenElements: true })).toBeNull();
});

test('presenting an overlay dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderOverlays(createOverlay('menu'));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
