import { isTRPCClientError } from '@trpc/client';

export const UNREACHABLE_MESSAGE = 'Could not reach the server. Check your connection and try again.';

/** An error whose `message` is written for the user. */
export class UserFacingError extends Error {}

/** Returns the HTTP status of a refused tRPC call, or undefined if the server did not answer. */
export function getHttpStatus(error: unknown): number | undefined {
  return isTRPCClientError(error) ? error.data?.httpStatus : undefined;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (isTRPCClientError(error)) return error.data ? error.message : UNREACHABLE_MESSAGE;
  return 'Something went wrong. Try again.';
}
