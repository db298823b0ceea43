import { CommonActions } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useQuestion } from '@/lib/common/ask';
import { navigation, openScreen, replaceScreen } from '@/lib/common/navigation';

let waiting: (() => void)[] = [];

export function capturePlace(): 'on-top' | 'covered' | 'absent' {
  const names = (navigation.isReady() && navigation.getRootState()?.routes.map(({ name }) => name)) || [];
  if (names.at(-1) === 'Capture') return 'on-top';
  return names.includes('Capture') ? 'covered' : 'absent';
}

function raise(): void {
  if (capturePlace() === 'on-top') return;
  // A question or the keyboard would lie over the screen.
  useQuestion.getState().open?.answer();
  Keyboard.dismiss();
  const state = navigation.getRootState();
  if (state && capturePlace() === 'covered') {
    const routes = state.routes.filter(({ name }) => name !== 'Capture');
    navigation.dispatch({ ...CommonActions.reset({ ...state, routes, index: routes.length - 1 }), target: state.key });
  }
  // A Review card is stored with its edits, so it can give way.
  if (navigation.getCurrentRoute()?.name === 'Review') replaceScreen('Capture');
  else openScreen('Capture');
}

/** Puts the Capture screen on top of whatever is open; from cold, as soon as there is a navigator. */
export function showCaptureScreen(): Promise<void> {
  return new Promise((resolve) => {
    waiting.push(resolve);
    showIfWanted();
  });
}

/** Answers whether the screen had been waiting for the navigator. */
export function showIfWanted(): boolean {
  if (!waiting.length || !navigation.isReady()) return false;
  const shown = waiting;
  waiting = [];
  raise();
  for (const resolve of shown) resolve();
  return true;
}
