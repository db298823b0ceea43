import '@/test/fake-screens';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { links } from '@/lib/device/links';

import { ShortcutPage } from './shortcut-page';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useRoute: () => ({ name: 'Shortcut' }),
}));

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('Test it fires the link, and the guide opens the place where a button is set up', async () => {
  links.open = jest.fn(async () => true);
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  render(<ShortcutPage />);
  await screen.findByText('The link has not arrived yet.');
  press('Test it');
  press(Platform.OS === 'ios' ? /A shortcut of your own/ : /Hold the power or home button/);
  expect([...links.open.mock.calls, ...sendIntent.mock.calls].flat()).toEqual([
    'voiceplanner://capture',
    Platform.OS === 'ios' ? 'shortcuts://' : 'android.settings.VOICE_INPUT_SETTINGS',
  ]);
});
