import { fireEvent, screen } from '@testing-library/react-native';

export async function press(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function chooseDate(label: RegExp, date: string) {
  await press('button', label);
  await fireEvent.changeText(await screen.findByLabelText('Date'), date);
  await press('button', 'Done');
}
