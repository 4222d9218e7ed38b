import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dateTimePicker } from '../../services/dateTimePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(props) {
  const onChange = jest.fn();
  const { Picker } = dateTimePicker;
  render(
    <Picker mode="date" value="2027-01-07" onChange={onChange} onCancel={jest.fn()} {...props} />,
  );
  const nativeMock = Platform.OS === 'android' ? DateTimePickerAndroid.open : NativePicker;
  return { onChange, nativeProps: nativeMock.mock.lastCall[0] };
}

test('a maximum date comes with a minimum before 1970', () => {
  const { nativeProps } = renderPicker({ maxDate: '2027-01-07' });

  expect(nativeProps.minimumDate.getUTCFullYear()).toBe(1900);
});

test('a date of birth in 1952 is saved as 1952', () => {
  const { onChange, nativeProps } = renderPicker({ maxDate: '2027-01-07' });
  // Android raises a selection to the minimum, which is the epoch when only a maximum is given.
  const clampedInstant = new Date(Math.max(Date.UTC(1952, 2, 4, 12), nativeProps.minimumDate ?? 0));

  nativeProps.onChange({ type: 'set' }, clampedInstant);

  expect(onChange).toHaveBeenCalledWith('1952-03-04');
});

test('the picker shows the value in UTC, whatever the time zone of the device', () => {
  const { nativeProps } = renderPicker({ mode: 'time', value: '09:00' });

  expect(nativeProps).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T09:00Z') });
});

test('a selected date is read from its UTC fields', () => {
  const { onChange, nativeProps } = renderPicker();

  nativeProps.onChange({ type: 'set' }, new Date('1952-03-04T23:30Z'));

  expect(onChange).toHaveBeenCalledWith('1952-03-04');
});

test('a selected time is returned as HH:mm', () => {
  const { onChange, nativeProps } = renderPicker({ mode: 'time', value: '09:00' });

  nativeProps.onChange({ type: 'set' }, new Date('2000-01-01T14:05Z'));

  expect(onChange).toHaveBeenCalledWith('14:05');
});

test('a dismissal changes nothing', () => {
  const { onChange, nativeProps } = renderPicker();

  nativeProps.onChange({ type: 'dismissed' }, nativeProps.value);

  expect(onChange).not.toHaveBeenCalled();
});
