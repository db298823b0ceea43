import { AppState } from 'react-native';

import { settle } from './planner';

const listeners = new Set();

jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** The user comes back to the app. */
export function returnToApp() {
  listeners.forEach((listener) => listener('active'));
  return settle();
}
