// What the whole app needs from a phone in order to draw. Import it before any screen.
import 'react-native-gesture-handler/jestSetup';
import 'react-native-unistyles/mocks';
import '@/constants/unistyles';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Metro takes this source. jest would take the compiled copy, in which Babel cannot find the gestures' worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('@expo/vector-icons/MaterialIcons', () => () => null);
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('react-native-passkeys', () => ({ isSupported: () => true }));
jest.mock('expo-linking', () => ({ addEventListener: () => undefined, getLinkingURL: () => null }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  Directory: class {
    exists = false;
  },
}));
