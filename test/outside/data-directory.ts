import { resolve } from 'node:path';

/** Public test files, which are too large or too variously licensed to keep in the repository. */
export const DATA_DIRECTORY =
  process.env.OUTSIDE_DATA_DIRECTORY ?? resolve(import.meta.dirname, '../../../shared/data');
