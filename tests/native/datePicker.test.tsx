import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '@/i18n';
import { NativeDatePicker } from '@/services/native/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const systemPicker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
const getPickerProps = () => systemPicker.mock.lastCall[0];

const buildPicker = (props = {}) => (
  <BottomSheetModalProvider>
    <NativeDatePicker
      mode="date"
      title="Start"
      value="2025-03-02"
      onSelect={() => {}}
      onClose={() => {}}
      {...props}
    />
  </BottomSheetModalProvider>
);

it.each([
  ['date', '2025-03-02', '2025-02-05'],
  ['time', '08:15', '23:05'],
])('reports the %s that the picker showed', (mode, value, expected) => {
  const onSelect = jest.fn();
  render(buildPicker({ mode, value, onSelect }));

  act(() => getPickerProps().onValueChange({}, new Date(2025, 1, 5, 23, 5)));
  // Android's dialog has its own confirmation button.
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect).toHaveBeenCalledWith(expected);
});

it('opens on the given day', () => {
  render(buildPicker());

  expect(getPickerProps().value.toDateString()).toBe('Sun Mar 02 2025');
});

it('does not reset the picker when its screen renders again', () => {
  render(buildPicker());
  const initialValue = getPickerProps().value;

  screen.rerender(buildPicker());

  expect(getPickerProps().value).toBe(initialValue);
});
