import type { SyncEnvironment } from '@basswood/sync/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { API_URL } from '../api-url';
import { reportError } from '../crash-reports';
import { createId } from '../ids';
import { locks } from './locks';
import { createTransport } from './transport';

/** Returning to the foreground counts as a new network, because the system closes a background app's sockets. */
function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener(true));
  return () => {
    unsubscribe();
    subscription.remove();
  };
}

export function createSyncEnvironment(userId: string): SyncEnvironment {
  return {
    serverUrl: API_URL,
    userId,
    storage: AsyncStorage,
    locks,
    transport: createTransport(userId),
    scheduler: {
      now: Date.now,
      startTimer(callback, delayMs) {
        const timer = setTimeout(callback, delayMs);
        return () => clearTimeout(timer);
      },
    },
    createId,
    getRandom: Math.random,
    subscribeToNetwork,
    reportError,
  };
}
