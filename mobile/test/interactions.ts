import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

export async function press(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function chooseDate(label: RegExp, date: string) {
  await press('button', label);
  await fireEvent.changeText(await screen.findByLabelText('Date'), date);
  await press('button', 'Done');
}

/** Call it before rendering. Returns a function that presses Android's back button. */
export function installBackButton() {
  const addListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
  return () => act(() => addListener.mock.calls.findLast(([, listener]) => listener({} as never)));
}
