// The fake comes first, so that it is in place before the app's modules load.
import { recogniser } from './fake-recogniser';

import { CommonActions, StackRouter } from '@react-navigation/native';
import { AppState } from 'react-native';

import { followScreens, useListening } from '@/lib/capture/listening';
import { navigation } from '@/lib/common/navigation';
import { setPreferences } from '@/lib/common/preferences';
import { hideToast } from '@/lib/common/toast';
import { pendingCaptures } from '@/lib/db/schema';

import { fakeParser } from './fake-backend';
import { freshPlanner, rowsIn, settle } from './planner';

const appListeners = new Set();
jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
  appListeners.add(listener);
  return { remove: () => appListeners.delete(listener) };
});

export function setAppState(state) {
  AppState.currentState = state;
  for (const listener of [...appListeners]) listener(state);
}

const router = StackRouter({});
const options = { routeNames: ['Tabs', 'Capture', 'Review', 'SignIn'], routeParamList: {}, routeGetIdList: {} };
let state;

/** The real stack router, with no screens drawn. */
export function mountNavigator() {
  state = router.getInitialState(options);
  const dispatch = (action) => {
    state = router.getRehydratedState(router.getStateForAction(state, action, options), options);
    queueMicrotask(followScreens);
  };
  navigation.current = {
    dispatch,
    isReady: () => true,
    getRootState: () => state,
    getCurrentRoute: () => state.routes.at(-1),
    canGoBack: () => state.routes.length > 1,
    goBack: () => dispatch(CommonActions.goBack()),
  };
  followScreens();
}

export const screens = () => state.routes.map(({ name }) => name);
export const session = () => useListening.getState().session;
export const captures = () => rowsIn(pendingCaptures);

/** Lets time pass, by default enough for the recogniser to answer. */
export async function pass(ms = 100) {
  await jest.advanceTimersByTimeAsync(ms);
  await settle();
}

/** For `beforeEach`: an empty planner on Today, in the foreground, with the microphone allowed. */
export async function freshPhone(dialect) {
  if (state) {
    mountNavigator();
    await pass(5000);
  }
  await freshPlanner();
  recogniser.reset(dialect);
  fakeParser();
  hideToast();
  setPreferences({ currency: 'USD', stopAfterPause: true, listenOnOpen: false });
  setAppState('active');
  useListening.setState({ session: undefined });
  mountNavigator();
}

export { recogniser };
