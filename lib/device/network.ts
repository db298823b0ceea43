import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

import { onForeground } from './foreground';

export const useNetwork = create<{ online: boolean }>(() => ({ online: true }));

export function startNetworkWatch(): () => void {
  // The library's own probe would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stops = [
    NetInfo.addEventListener(({ isConnected }) => useNetwork.setState({ online: isConnected !== false })),
    // iOS reports nothing that changed while the app was away, such as airplane mode ending.
    onForeground(() => void NetInfo.refresh()),
  ];
  return () => stops.forEach((stop) => stop());
}
