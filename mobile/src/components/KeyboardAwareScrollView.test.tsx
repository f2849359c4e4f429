import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import '@/i18n';
import { spacing } from '@/theme/tokens';

import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { TextField } from './TextField';

const FIELD_TOP = 500;
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

const setViewportHeight = (height: number) =>
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });

function setFieldHeight(height: number) {
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_content, onSuccess) => onSuccess(0, FIELD_TOP, 300, height));
}

beforeEach(async () => {
  scrollTo.mockClear();
  jest.mocked(ScrollView.prototype.getInnerViewRef).mockReturnValue({});
  setFieldHeight(100);
  await render(
    <KeyboardAwareScrollView testID="form">
      <TextField label="Notes" value="" multiline />
    </KeyboardAwareScrollView>,
  );
  await setViewportHeight(800);
  await fireEvent(screen.getByLabelText('Notes'), 'focus');
});

test('a focused field that stays visible is not scrolled', async () => {
  await setViewportHeight(700);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('a focused field is scrolled above the keyboard', async () => {
  await setViewportHeight(400);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: FIELD_TOP + 100 + spacing.lg - 400 });
});

test('a field that is taller than the viewport shows its top', async () => {
  await setViewportHeight(80);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: FIELD_TOP });
});

test('a multiline field stays visible as it grows', async () => {
  await setViewportHeight(700);
  setFieldHeight(240);

  await fireEvent(screen.getByLabelText('Notes'), 'contentSizeChange');

  expect(scrollTo).toHaveBeenLastCalledWith({ y: FIELD_TOP + 240 + spacing.lg - 700 });
});

test('a blurred field is not scrolled', async () => {
  await fireEvent(screen.getByLabelText('Notes'), 'blur');

  await setViewportHeight(400);

  expect(scrollTo).not.toHaveBeenCalled();
});
