import NetInfo from '@react-native-community/netinfo';

import { returnToApp } from '@/test/foreground';

import { startNetworkWatch, useNetwork } from './network';

test('a network that came back while the app was away is noticed on return', async () => {
  const stop = startNetworkWatch();
  const [[report]] = NetInfo.addEventListener.mock.calls;
  report({ isConnected: false });
  expect(useNetwork.getState().online).toBe(false);
  NetInfo.refresh.mockImplementation(async () => report({ isConnected: true }));
  await returnToApp();
  expect(useNetwork.getState().online).toBe(true);
  stop();
});
