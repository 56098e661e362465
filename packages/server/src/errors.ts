import { TRPCError } from '@trpc/server';
import { ZodError, type ZodType } from 'zod';

/** Returns text that is fit to show. The message of an unexpected error may contain SQL, so it is withheld. */
export function getPublicMessage(error: TRPCError): string {
  if (error.code === 'INTERNAL_SERVER_ERROR') return 'Something went wrong on the server. Try again.';
  return error.cause instanceof ZodError ? error.cause.issues[0].message : error.message;
}

/** Validates the input of a route outside tRPC. Throws BAD_REQUEST. */
export function parseInput<Output>(schema: ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new TRPCError({ code: 'BAD_REQUEST', cause: result.error });
  return result.data;
}
