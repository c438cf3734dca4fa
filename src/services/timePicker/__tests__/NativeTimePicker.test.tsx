import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeTimePicker } from '@/src/services/timePicker/NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { default: iosPicker, DateTimePickerAndroid: androidDialog } = jest.requireMock(
  '@react-native-community/datetimepicker',
);
const isAndroid = Platform.OS === 'android';
const expectedDialogCount = isAndroid ? 1 : 0;
const onChange = jest.fn();
const onClose = jest.fn();

const getPickerProps = () => (isAndroid ? androidDialog.open : iosPicker).mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  render(<NativeTimePicker time="20:15" onChange={onChange} onClose={onClose} />);
});

test('the picker starts at the given local time', () => {
  expect(getPickerProps().value.toTimeString()).toMatch(/^20:15:00/);
});

test('a picked time is reported as HH:mm', () => {
  getPickerProps().onValueChange({}, new Date('2027-01-13T06:05:00+07:00'));

  expect(onChange).toHaveBeenCalledWith('06:05');
});

test('picking a time closes the Android dialog but not the iOS spinner', () => {
  getPickerProps().onValueChange({}, new Date());

  expect(onClose).toHaveBeenCalledTimes(expectedDialogCount);
});

test('a render with new callbacks opens no further dialog', () => {
  screen.rerender(<NativeTimePicker time="20:15" onChange={jest.fn()} onClose={jest.fn()} />);

  expect(androidDialog.open).toHaveBeenCalledTimes(expectedDialogCount);
});
