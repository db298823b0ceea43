import { formatTime } from './format';

test('a time follows the phone’s own 24-hour switch', () => {
  expect(formatTime('15:00')).toMatch(/^3:00\sPM$/);
  jest.spyOn(jest.requireMock('expo-localization'), 'getCalendars').mockReturnValue([{ uses24hourClock: true }]);
  expect(formatTime('15:00')).toBe('15:00');
  expect(formatTime('00:05')).toBe('00:05');
});
