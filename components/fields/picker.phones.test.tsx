import 'react-native-unistyles/mocks';
import '@/constants/unistyles';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Picker } from './picker';

jest.mock('@expo/vector-icons/MaterialIcons', () => () => null);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'InlinePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** The options of each system picker that has been shown. */
const pickers = () =>
  Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.calls.flat()
    : screen.UNSAFE_getAllByType('InlinePicker').map(({ props }) => props);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['date', '2027-01-06', '2027-03-14'],
  ['time', '09:00', '02:30'],
])('the %s picker opens once, however often its form is drawn, and shifts nothing', (mode, value, picked) => {
  const onChange = jest.fn();
  const field = () => <Picker label="Due" mode={mode} value={value} onChange={(next) => onChange(next)} />;
  render(field());
  fireEvent.press(screen.getByRole('button'));
  screen.rerender(field());

  expect(pickers()).toMatchObject([{ mode, timeZoneName: 'UTC' }]);
  expect(pickers()[0].value.toISOString()).toContain(value);
  pickers()[0].onValueChange({}, new Date('2027-03-14T02:30:00Z'));
  expect(onChange.mock.calls).toEqual([[picked]]);
});
