import { AppState } from 'react-native';

/** Calls back each time the app returns to the front, as it does from the system's settings. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
