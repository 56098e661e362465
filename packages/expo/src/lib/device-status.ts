import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { API_URL } from './api-url';

/** Makes queries refetch when the network returns or the app comes to the foreground. */
export function watchDeviceStatus(): void {
  // netinfo's default reachability probe goes to a third party.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/api/health`,
    reachabilityTest: async (response) => response.ok,
  });
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'));
}
