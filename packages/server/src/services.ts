import type { Database } from '@basswood/db';
import type { Logger } from 'pino';
import type { IdentityProvider } from './auth/identity-provider';
import type { FileStore } from './files/file-store';
import type { Mailer } from './mail/mailer';

export interface Clock {
  now(): Date;
}

/** Everything that an entry point hands to the server. */
export interface Services {
  db: Database;
  mailer: Mailer;
  fileStore: FileStore;
  identityProviders: readonly IdentityProvider[];
  clock: Clock;
  logger: Logger;
  /** Signs tokens and keys the hashes of e-mail codes. */
  tokenSecret: string;
}

export const systemClock: Clock = { now: () => new Date() };
