import { emailCodes, signIns } from '@basswood/db';
import { decode, sign } from 'hono/jwt';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import type { TestServer } from '../support/server';
import {
  createAdjustableClock,
  createEmail,
  createUser,
  matchApiError,
  MINUTE_MS,
  startServerWithoutMap,
} from './fixtures';

const clock = createAdjustableClock();
let server: TestServer;

beforeAll(async () => {
  server = await startServerWithoutMap({ services: { clock }, rateLimits: {} });
});
afterAll(() => server.stop());

async function requestCode(email) {
  await createApiClient(server.url).trpc.auth.requestCode.mutate({ email });
  return server.mailer.getLatestCode(email.trim());
}

function verifyCode(email, code) {
  return createApiClient(server.url).trpc.auth.verifyCode.mutate({ email, code });
}

/** Sends `count` wrong codes concurrently, and returns their statuses. */
function sendWrongCodes(email, correctCode, count) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: count }, () => verifyCode(email, wrongCode).catch((error) => error.data.httpStatus)),
  );
}

describe('e-mail codes', () => {
  test('a first sign-in creates an account that needs a display name', async () => {
    const email = createEmail();
    const { account } = await verifyCode(email, await requestCode(email));
    expect(account).toMatchObject({ email, needsDisplayName: true, defaultUnits: 'm' });
  });

  test('an address in another case with stray spaces reaches the same account', async () => {
    const user = await createUser(server, 'Aino');
    const typedEmail = ` ${user.email.toUpperCase()} `;
    const { account } = await verifyCode(typedEmail, await requestCode(typedEmail));
    expect(account).toMatchObject({ id: user.userId, displayName: 'Aino', needsDisplayName: false });
  });

  test('a code works once, even for concurrent requests', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    const results = await Promise.allSettled([1, 2, 3].map(() => verifyCode(email, code)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('a code does not work for another mailbox', async () => {
    const code = await requestCode(createEmail());
    await expect(verifyCode(createEmail(), code)).rejects.toMatchObject(matchApiError(400));
  });

  test('a code works on the fifth try after nine minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await sendWrongCodes(email, code, 4);
    clock.advanceTime(9 * MINUTE_MS);
    expect((await verifyCode(email, code)).account.email).toBe(email);
  });

  test('a code expires after ten minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    clock.advanceTime(10 * MINUTE_MS);
    await expect(verifyCode(email, code)).rejects.toMatchObject(matchApiError(400));
  });

  test('a code is refused after five wrong tries', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await sendWrongCodes(email, code, 5);
    await expect(verifyCode(email, code)).rejects.toMatchObject(matchApiError(400));
  });

  test('the failure limit of a mailbox survives resending', async () => {
    const email = createEmail();
    await sendWrongCodes(email, await requestCode(email), 5);
    await sendWrongCodes(email, await requestCode(email), 5);
    await expect(verifyCode(email, await requestCode(email))).rejects.toMatchObject(
      matchApiError(429, 'Too many attempts. Try again in 60 minutes.'),
    );
  });

  test('concurrent guesses cannot exceed the failure limit', async () => {
    const email = createEmail();
    const statuses = await sendWrongCodes(email, await requestCode(email), 15);
    expect(statuses.filter((status) => status === 400)).toHaveLength(10);
  });

  test('a mailbox receives at most ten codes an hour', async () => {
    const email = createEmail();
    await Promise.allSettled(Array.from({ length: 12 }, () => requestCode(email)));
    expect(server.mailer.messages.filter(({ to }) => to === email)).toHaveLength(10);
  });

  test('the database holds a hash in place of the code', async () => {
    const email = createEmail();
    await requestCode(email);
    const rows = await server.context.db.select().from(emailCodes);
    expect(rows).toContainEqual({
      email,
      codeHash: expect.stringMatching(/^[\da-f]{64}$/),
      attemptCount: 0,
      expiresAt: expect.any(Date),
    });
  });

  test('the reply is the same whether or not an account exists', async () => {
    const user = await createUser(server);
    const [knownReply, unknownReply] = await Promise.all(
      [user.email, createEmail()].map(async (email) => {
        const response = await fetch(`${server.url}/api/trpc/auth.requestCode`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ email }),
        });
        return { status: response.status, body: await response.text() };
      }),
    );
    expect(knownReply).toEqual({ status: 200, body: unknownReply.body });
  });

  test('an invalid address gets the message of the form', async () => {
    await expect(requestCode('a@example.com\r\nBcc: b@example.com')).rejects.toMatchObject(
      matchApiError(400, 'Enter an e-mail address, such as name@studio.com.'),
    );
  });
});

describe('tokens', () => {
  const getAccount = (token) => createApiClient(server.url, token).trpc.account.get.query();

  test('signing out revokes that token and no other', async () => {
    const phone = await createUser(server);
    const desktop = await server.signIn(phone.email, phone.displayName);
    await phone.trpc.auth.signOut.mutate();
    await expect(getAccount(phone.token)).rejects.toMatchObject(matchApiError(401));
    expect((await getAccount(desktop.token)).id).toBe(phone.userId);
  });

  test('a token signed with another secret is refused', async () => {
    const { token } = await createUser(server);
    const forgedToken = await sign(decode(token).payload, 'another-secret');
    await expect(getAccount(forgedToken)).rejects.toMatchObject(matchApiError(401));
  });

  test('a malformed token is refused', async () => {
    await expect(getAccount('not.a.token')).rejects.toMatchObject(matchApiError(401));
  });

  test('a token is refused from the time in its exp claim', async () => {
    const { token } = await createUser(server);
    clock.advanceTime((decode(token).payload.exp + 1) * 1000 - clock.now().getTime());
    await expect(getAccount(token)).rejects.toMatchObject(matchApiError(401));
  });

  test('expired sign-ins and codes are purged at start', async () => {
    await requestCode((await createUser(server)).email);
    clock.advanceTime(91 * 24 * 60 * MINUTE_MS);
    await server.restart();
    expect(await server.context.db.$count(signIns)).toBe(0);
    expect(await server.context.db.$count(emailCodes)).toBe(0);
  });
});
