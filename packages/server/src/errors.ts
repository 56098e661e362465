import type { TRPCError } from '@trpc/server';
import { ZodError } from 'zod';

/** Returns text that is fit to show. The message of an unexpected error may contain SQL, so it is withheld. */
export function getPublicMessage(error: TRPCError): string {
  if (error.code === 'INTERNAL_SERVER_ERROR') return 'Something went wrong on the server. Try again.';
  return error.cause instanceof ZodError ? error.cause.issues[0].message : error.message;
}
