import { createHmac, randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH } from '@basswood/core/accounts';
import { emailCodes } from '@basswood/db';
import { TRPCError } from '@trpc/server';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { RequestContext } from '../context';
import type { MailMessage } from '../mail/mailer';
import { consumeQuota, limitFailures } from '../rate-limits';
import type { Services } from '../services';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** Replaces any earlier code for `email`. It never reads `users`, so it cannot reveal whether an account exists. */
export async function sendEmailCode(context: RequestContext, email: string): Promise<void> {
  const { db, clock, limiters, logger, mailer } = context;
  await consumeQuota({ limiter: limiters.codeRequestsPerAddress, key: context.clientAddress });
  await consumeQuota({ limiter: limiters.codeRequestsPerMailbox, key: email });

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const fields = {
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await db
    .insert(emailCodes)
    .values({ email, ...fields })
    .onConflictDoUpdate({ target: emailCodes.email, set: fields });

  try {
    await mailer.sendMail(createCodeMessage(email, code));
  } catch (error) {
    logger.error({ err: error }, 'Failed to send a sign-in code');
    throw new TRPCError({
      code: 'BAD_GATEWAY',
      message: 'The e-mail could not be sent. Check the address and try again.',
    });
  }
}

/** Consumes the code, or throws BAD_REQUEST: the app treats UNAUTHORIZED as a refused token. */
export async function verifyEmailCode(context: RequestContext, email: string, code: string): Promise<void> {
  const quotas = [
    { limiter: context.limiters.signInFailuresPerAddress, key: context.clientAddress },
    { limiter: context.limiters.signInFailuresPerMailbox, key: email },
  ];
  const verifiedEmail = await limitFailures(quotas, () => consumeCode(context, email, code));
  if (!verifiedEmail) {
    throw new TRPCError({
      code: 'BAD_REQUEST',
      message: 'That code is wrong or has expired. Check it, or send a new one.',
    });
  }
}

export async function purgeExpiredEmailCodes({ db, clock }: Services): Promise<void> {
  await db.delete(emailCodes).where(lte(emailCodes.expiresAt, clock.now()));
}

/** Both statements are atomic, so concurrent requests get neither extra attempts nor a second use. */
async function consumeCode(services: Services, email: string, code: string): Promise<string | null> {
  const { db, clock } = services;
  const [attempt] = await db
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(
      and(
        eq(emailCodes.email, email),
        lt(emailCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(emailCodes.expiresAt, clock.now()),
      ),
    )
    .returning({ email: emailCodes.email });
  if (!attempt) return null;

  const [match] = await db
    .delete(emailCodes)
    .where(and(eq(emailCodes.email, email), eq(emailCodes.codeHash, hashCode(services, email, code))))
    .returning({ email: emailCodes.email });
  return match?.email ?? null;
}

function hashCode({ tokenSecret }: Services, email: string, code: string): string {
  return createHmac('sha256', tokenSecret).update(`email-code:${email}:${code}`).digest('hex');
}

function createCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `Your Basswood sign-in code: ${code}`,
    text: [
      'Enter this code to sign in to Basswood:',
      code,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
    ].join('\n\n'),
  };
}
