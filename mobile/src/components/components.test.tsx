import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { createFakeServices } from '@test/fakeServices';
import { press } from '@test/interactions';

import { nativeDatePicker } from '@/device/datePicker';
import { DeviceContext } from '@/device/DeviceContext';
import { i18n } from '@/i18n';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { Button } from './Button';
import { CheckboxRow } from './CheckboxRow';
import { ConfirmDialog } from './ConfirmDialog';
import { CountyPickerSheet } from './CountyPickerSheet';
import { DateField } from './DateField';
import { OverlayQueueProvider } from './OverlayQueue';
import { Spinner } from './Spinner';
import { Text } from './Text';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderComponent(element: ReactElement) {
  return render(
    <DeviceContext value={{ ...createFakeServices(), datePicker: nativeDatePicker }}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <OverlayQueueProvider>{element}</OverlayQueueProvider>
        </ThemeProvider>
      </I18nextProvider>
    </DeviceContext>,
  );
}

test('a checkbox row is one element with a name, a role and a state', async () => {
  await renderComponent(<CheckboxRow label="Call the clinic" isChecked onChange={jest.fn()} />);

  expect(screen.getByRole('checkbox', { name: 'Call the clinic' })).toBeChecked();
});

test('a button label is not truncated', async () => {
  await renderComponent(<Button label="A long label" onPress={jest.fn()} />);

  expect(screen.getByText('A long label')).not.toHaveProp('numberOfLines');
});

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" isBusy onPress={onPress} />);

  await press('button', 'Save');

  expect(onPress).not.toHaveBeenCalled();
});

test("Android's back button cancels a dialog", async () => {
  const onCancel = jest.fn();
  await renderComponent(
    <ConfirmDialog
      isVisible
      title="Delete?"
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />,
  );

  await fireEvent(screen.getByText('Delete?'), 'requestClose');

  expect(onCancel).toHaveBeenCalled();
});

test.each([
  [' wake county', ['Wake']],
  ['newhanover', ['New Hanover']],
  ['mc dowell', ['McDowell']],
  ['hanover', ['New Hanover']],
  ['Fairfax', []],
])('the county search for "%s" lists %j', async (query, expectedCounties) => {
  await renderComponent(
    <CountyPickerSheet isVisible value={null} onSelect={jest.fn()} onClose={jest.fn()} />,
  );

  await fireEvent.changeText(screen.getByLabelText('Search counties'), query);

  expect(screen.queryAllByRole('radio')).toEqual(
    expectedCounties.map((name) => screen.getByRole('radio', { name })),
  );
});

async function pickDate(date: Date) {
  await press('button', /^Due date/);
  if (Platform.OS === 'android') {
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0].onValueChange!({} as never, date);
  } else {
    await fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, date);
    await press('button', 'Done');
  }
}

test('a date field reports the local date of the instant that the native picker returns', async () => {
  const onChange = jest.fn();
  await renderComponent(<DateField label="Due date" value="2027-03-01" onChange={onChange} />);

  await pickDate(new Date('2027-03-14T21:30:00-04:00'));

  expect(onChange.mock.calls).toEqual([['2027-03-14']]);
});

test('a labelled spinner is an accessible element', async () => {
  await renderComponent(<Spinner label="Loading" />);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('live text sets the prop that Android reads', async () => {
  await renderComponent(<Text aria-live="polite">3 places</Text>);

  expect(screen.getByText('3 places')).toHaveProp('accessibilityLiveRegion', 'polite');
});
