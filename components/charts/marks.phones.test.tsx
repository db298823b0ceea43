import 'react-native-unistyles/mocks';
import '@/constants/unistyles';

import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { Marks } from './marks';

const points = [1, 4, 2].map((y, x) => ({ x, y }));

// A phone draws these with react-native-svg's native shapes, which the browser's tests never reach.
test.each([
  { kind: 'bars', values: [1, 4, 2], max: 5 },
  { kind: 'line', points, x: [0, 2], y: [1, 5], guides: 5 },
  { kind: 'ring', slices: points.map(({ y }) => ({ value: y, opacity: 1 })) },
])('a $kind chart has a shape for each value', (drawing) => {
  render(<Marks {...drawing} width={300} height={120} />);
  const outlines = screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d);
  expect(outlines.length).toBeGreaterThanOrEqual(points.length);
  expect(outlines.join()).not.toMatch(/NaN|undefined/);
});
