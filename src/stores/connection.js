import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

// The reachability probe would contact a third-party host; a failed request reports "offline" by itself.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const useConnection = create(() => ({ isOnline: true }));

NetInfo.addEventListener(({ isConnected }) => useConnection.setState({ isOnline: isConnected !== false }));

// iOS reports no network changes in the background, and a stale offline state would block every action.
AppState.addEventListener('change', (appState) => {
  if (appState === 'active') NetInfo.refresh();
});
