import { useEffect } from 'react';
import { useAccount } from '~/store/auth-store';
import { createSyncEnvironment } from './environment';
import { requestQueueDrain } from './queue-drain';

const DRAIN_INTERVAL_MS = 20_000;

/** While mounted, sends edits that are queued for scenes which are not open. */
export function useQueueDrain(): void {
  const userId = useAccount().id;
  useEffect(() => {
    const requestDrain = (): void => void requestQueueDrain(userId);
    requestDrain();
    const interval = setInterval(requestDrain, DRAIN_INTERVAL_MS);
    const unsubscribe = createSyncEnvironment(userId).subscribeToNetwork(
      (isConnected) => isConnected && requestDrain(),
    );
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [userId]);
}
