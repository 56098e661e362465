import { randomUUID } from 'node:crypto';
import type { SyncEnvironment, Transport } from '@basswood/sync/client';
import { createProcessLocks } from '@basswood/sync/storage';
import { createScheduler } from '../../packages/server/src/realtime/scheduler';
import { MemoryStorage } from '../stand-ins/memory-storage';

/** A device with empty storage and the system's clock. */
export function createTestEnvironment(userId: string, transport: Transport): SyncEnvironment {
  return {
    serverUrl: 'https://basswood.test',
    userId,
    transport,
    storage: new MemoryStorage(),
    locks: createProcessLocks(),
    scheduler: createScheduler({ now: () => new Date() }),
    createId: randomUUID,
    getRandom: Math.random,
    subscribeToNetwork: () => () => {},
    reportError(error) {
      throw error;
    },
  };
}
