import { createProcessLocks, type Locks } from '@basswood/sync/storage';

export const locks: Locks = createProcessLocks();
