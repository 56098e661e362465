import type { Rejection } from '@basswood/sync/protocol';
import { TRPCError } from '@trpc/server';

/** Extends TRPCError, so that a procedure that calls the hub on a deleted scene answers 404. */
export class RejectionError extends TRPCError {
  readonly rejection: Rejection;
  /** The client's counter, for `resync`. */
  readonly lastN: number | undefined;

  constructor(rejection: Rejection, lastN?: number) {
    super(
      rejection === 'deleted'
        ? { code: 'NOT_FOUND', message: 'This scene has been deleted.' }
        : { code: 'FORBIDDEN', message: `The request was rejected: ${rejection}.` },
    );
    this.rejection = rejection;
    this.lastN = lastN;
  }
}
