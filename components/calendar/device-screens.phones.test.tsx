import { phoneCalendar, resetCalendar } from '@/test/fake-calendar';
import { phoneHealth, resetHealth } from '@/test/fake-health';
import { phoneNotifications, resetNotifications } from '@/test/fake-notifications';
import 'react-native-unistyles/mocks';
import '@/constants/unistyles';

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { openHealthConnectSettings } from 'react-native-health-connect';

import { SyncSettings } from '@/components/device-sync/sync-settings';
import { HealthPage } from '@/components/health/health-page';
import { navigation } from '@/lib/common/navigation';
import { startDeviceSync } from '@/lib/device-sync/sync';
import { clearSymptoms } from '@/lib/health/symptoms';
import { startReminders } from '@/lib/reminders/reconcile';
import { returnToApp } from '@/test/foreground';
import { freshPlanner, settle } from '@/test/planner';

import { CalendarPage } from './calendar-page';
import { EventEditPage } from './event-edit-page';

jest.mock('expo-file-system', () => ({ Paths: { cache: { uri: 'file:///cache/' } } }));
jest.mock('@expo/vector-icons/MaterialIcons', () => () => null);
jest.mock('@react-native-community/datetimepicker', () => () => null);

const Stack = createNativeStackNavigator();
let stops = [];

async function open(Screen) {
  stops = [startDeviceSync(), startReminders()];
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="First" component={Screen} />
        <Stack.Screen name="EventEdit">{({ route }) => <EventEditPage {...route.params} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(settle);
}
async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(settle);
}
async function saveSyncedEvent() {
  await press('New event');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Dentist');
  await press('Sync to device calendar', 'switch');
  await press('Save');
}

beforeEach(async () => {
  await freshPlanner();
  [resetCalendar, resetHealth, resetNotifications].forEach((reset) => reset());
  await clearSymptoms();
});
afterEach(() => stops.forEach((stop) => stop()));

test('check 5: an event saved with sync on reaches the device calendar, shows once, and Delete removes it', async () => {
  phoneCalendar.permission.event = 'undetermined';
  const span = { startDate: '2027-01-06T20:00:00.000Z', endDate: '2027-01-06T21:00:00.000Z', allDay: false };
  phoneCalendar.events.set('theirs', { id: 'theirs', calendarId: '2', title: 'Stand-up', ...span });
  const titles = () => [...phoneCalendar.events.values()].map(({ title }) => title);
  await open(CalendarPage);
  await saveSyncedEvent();
  expect(titles()).toEqual(['Stand-up', 'Dentist']);
  expect(screen.getAllByText('Dentist')).toHaveLength(1);
  expect(screen.getByText(/Device calendar · Work/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: /Stand-up/ })).toBeNull();

  await press(/Dentist/);
  await press('Delete event');
  expect(titles()).toEqual(['Stand-up']);
  expect(screen.queryByText('Dentist')).toBeNull();
});

test('refused access disables the toggle, and refused notifications show beside the reminder', async () => {
  Object.assign(phoneCalendar, { permission: { event: 'undetermined', reminder: 'denied' }, answer: 'denied' });
  phoneNotifications.permission = 'denied';
  await open(CalendarPage);
  await press('New event');
  await press('Sync to device calendar', 'switch');
  expect(screen.getByRole('switch', { name: 'Sync to device calendar', disabled: true, checked: false })).toBeTruthy();
  expect(screen.getByText(/Calendar access is off\. Allow/)).toBeTruthy();
  await press('10 min before', 'radio');
  expect(screen.getByText(/Notifications are off/)).toBeTruthy();

  phoneCalendar.permission.event = 'granted';
  phoneNotifications.permission = 'granted';
  await act(returnToApp);
  expect(screen.getByRole('switch', { name: 'Sync to device calendar' })).toBeEnabled();
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('Settings chooses the calendar that new events go to', async () => {
  await open(() => [<SyncSettings key="settings" />, <CalendarPage key="calendar" />]);
  await press(/Calendar for synced events/);
  await press(/Work/);
  await saveSyncedEvent();
  expect([...phoneCalendar.events.values()]).toMatchObject([{ title: 'Dentist', calendarId: '2' }]);
});

test.each([
  ['denied', { allows: false }, () => (Platform.OS === 'ios' ? Linking.openSettings : openHealthConnectSettings)],
  ['unavailable', { available: false }, () => Linking.openSettings],
])('check 9: with health access %s, the screen says "Health access is off"', async (_, state, settings) => {
  Object.assign(phoneHealth, state);
  await open(HealthPage);
  await press('Connect health data');
  expect(phoneHealth.asked).toBe(phoneHealth.available);
  expect(screen.getByText('Health access is off')).toBeTruthy();
  settings().mockClear().mockResolvedValue(undefined);
  await press('Open settings');
  expect(settings()).toHaveBeenCalledTimes(1);
});

test('with health access, the screen lists symptoms under their day', async () => {
  const at = '2027-01-05T15:00:00.000Z';
  phoneHealth.records = {
    HKCategoryTypeIdentifierSoreThroat: [{ uuid: 'a', value: 2, startDate: new Date(at), endDate: new Date(at) }],
    MenstruationFlow: [{ time: at, flow: 1 }],
  };
  await open(HealthPage);
  await press('Connect health data');
  expect(screen.queryByText('Health access is off')).toBeNull();
  expect(screen.getByText('Yesterday')).toBeTruthy();
  expect(screen.getByText(Platform.OS === 'ios' ? 'Sore throat' : 'Menstrual flow')).toBeTruthy();
  expect(screen.getByText(/^(Mild|Light) · 10:00\sAM$/)).toBeTruthy();
});
