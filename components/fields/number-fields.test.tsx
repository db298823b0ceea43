import 'react-native-unistyles/mocks';
import '@/constants/unistyles';

import { render, screen } from '@testing-library/react-native';

import { AmountField } from './number-fields';

test.each([
  [12_000, 'KWD', 'JPY', 12, '12'],
  [12_000, 'KWD', 'USD', 1200, '12.00'],
  [1250, 'USD', 'KWD', 12_500, '12.500'],
  [1250, 'USD', 'JPY', undefined, '12.50'],
])('%i in %s keeps its figure in %s', (value, from, to, amountMinor, text) => {
  const onChange = jest.fn();
  const field = (currency) => <AmountField label="Amount" value={value} currency={currency} onChange={onChange} />;
  render(field(from));
  screen.rerender(field(to));
  expect(onChange.mock.calls).toEqual([[amountMinor]]);
  expect(screen.getByDisplayValue(text)).toBeTruthy();
});
