import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { dateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const DATE = new Date(2027, 0, 11);

if (Platform.OS === 'ios') {
  test('the picker is a view for a sheet', () => {
    expect(dateTimePicker.Picker({ mode: 'date', value: DATE }).props).toMatchObject({
      display: 'inline',
      value: DATE,
    });
  });
} else {
  test('the dialog resolves the chosen date', async () => {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, DATE));

    expect(await dateTimePicker.open({ mode: 'date', value: new Date() })).toBe(DATE);
  });

  test('a dismissed dialog resolves null', async () => {
    DateTimePickerAndroid.open.mockImplementation(({ onDismiss }) => onDismiss());

    expect(await dateTimePicker.open({ mode: 'date', value: DATE })).toBeNull();
  });
}
