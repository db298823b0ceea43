import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

export const useNetwork = create<{ online: boolean }>(() => ({ online: true }));

export function startNetworkWatch(): () => void {
  // The library's own probe would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => useNetwork.setState({ online: isConnected !== false }));
}
