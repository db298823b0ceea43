import { phoneHealth as phone, resetHealth } from '@/test/fake-health';

import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { symptomCache } from '@/lib/device/health-cache';
import { freshPlanner } from '@/test/planner';

import { clearSymptoms, connectHealth, refreshSymptoms, useHealth } from './symptoms';

jest.mock('expo-file-system', () => ({ Paths: { cache: { uri: 'file:///cache/' } } }));
// Each name and directory is one database, which outlives its connections as a file does.
jest.mock('expo-sqlite', () => {
  const files = new Map();
  return {
    openDatabaseAsync: jest.fn(async (name, _, directory = '') => {
      if (!files.has(directory + name))
        files.set(directory + name, await jest.requireActual('@/test/sqlite').openDatabaseAsync());
      return { ...files.get(directory + name), closeAsync: async () => {} };
    }),
  };
});

const ios = Platform.OS === 'ios';
const sample = (value, at) => ({ uuid: `${value} ${at}`, value, startDate: new Date(at), endDate: new Date(at) });
const record = (time, more) => ({ time, metadata: { id: time }, ...more });

const RECORDS = {
  HKCategoryTypeIdentifierHeadache: [
    sample(4, '2027-01-06T02:00:00Z'),
    sample(1, '2027-01-04T15:00:00Z'),
    sample(2, '2026-12-08T05:00:01Z'),
    sample(3, '2026-12-08T04:59:00Z'),
  ],
  HKCategoryTypeIdentifierMoodChanges: [sample(0, '2027-01-05T15:00:00Z'), sample(1, '2027-01-05T16:00:00Z')],
  HKCategoryTypeIdentifierAppetiteChanges: [sample(2, '2027-01-06T14:00:00Z'), sample(1, '2027-01-06T13:00:00Z')],
  MenstruationFlow: [
    record('2026-12-08T04:59:00Z', { flow: 2 }),
    record('2026-12-08T05:00:01Z', { flow: 1 }),
    record('2027-01-05T15:00:00Z', { flow: 0 }),
    record('2027-01-06T02:00:00Z', { flow: 3 }),
  ],
  BodyTemperature: [record('2027-01-06T14:00:00Z', { temperature: { inCelsius: 38.2, inFahrenheit: 100.76 } })],
};
const SHOWN = ios
  ? [
      ['2027-01-06', 'Appetite changes: Decreased'],
      ['2027-01-05', 'Headache: Severe', 'Mood changes: '],
      ['2026-12-08', 'Headache: Mild'],
    ]
  : [
      ['2027-01-06', 'Body temperature: 38.2 °C (100.8 °F)'],
      ['2027-01-05', 'Menstrual flow: Heavy', 'Menstrual flow: '],
      ['2026-12-08', 'Menstrual flow: Light'],
    ];

const shown = () =>
  useHealth.getState().days.map(({ day, samples }) => [day, ...samples.map((one) => `${one.type}: ${one.severity}`)]);
const restart = () => useHealth.setState(useHealth.getInitialState());

beforeEach(async () => {
  await freshPlanner();
  resetHealth();
  await clearSymptoms();
  restart();
  phone.records = RECORDS;
});

test('the last 30 local days show newest first, without what was logged as absent', async () => {
  await connectHealth();
  expect(shown()).toEqual(SHOWN);
  expect(phone.requested).toHaveLength(ios ? 39 : 3);
});

test('older symptoms alone are an empty month, not a refusal', async () => {
  phone.records = { HKCategoryTypeIdentifierFever: [sample(2, '2025-01-01T00:00:00Z')] };
  await connectHealth();
  expect(useHealth.getState()).toEqual({ state: 'connected', days: [], failed: false });
});

test('the cache is a database in the cache directory, and stands in while the store cannot be read', async () => {
  await connectHealth();
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('symptoms.db', expect.anything(), 'file:///cache/');
  restart();
  phone.locked = true;
  await refreshSymptoms();
  expect([shown(), useHealth.getState().failed]).toEqual([SHOWN, true]);
});

test.each([
  ['access is withdrawn', async () => (phone.allows = false)],
  ['all data is deleted', clearSymptoms],
])('nothing is shown or cached once %s', async (_, happen) => {
  await connectHealth();
  expect(await symptomCache.load()).toHaveLength(4);
  await happen();
  await refreshSymptoms();
  expect([shown(), await symptomCache.load()]).toEqual([[], []]);
});
