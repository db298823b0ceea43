import { reusing } from './reusing';

const rows = () => [
  { id: 'a', done: false, repeat: { every: 'week', weekdays: [1, 3] } },
  { id: 'b', done: false, repeat: null },
];

test('an equal result is the old one', () => {
  const before = { tasks: rows(), more: false };
  expect(reusing(before, { tasks: rows(), more: false })).toBe(before);
});

test('a row that only moved keeps its identity, and one that changed does not', () => {
  const before = rows();
  const fresh = [{ ...rows()[1], repeat: { every: 'day' } }, rows()[0], { id: 'c' }];
  const after = reusing(before, fresh);
  expect(after).toEqual(fresh);
  expect(after[1]).toBe(before[0]);
  expect(reusing(before, rows().slice(0, 1))).toEqual([before[0]]);
  expect(reusing(before, [{ ...rows()[0], repeat: { every: 'week' } }])[0].repeat).toEqual({ every: 'week' });
});

test('an empty field does not stand for another', () => {
  expect(reusing({ time: '09:00' }, { date: undefined })).toStrictEqual({ date: undefined });
});
