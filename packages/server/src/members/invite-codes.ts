import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@basswood/core/accounts';
import { scenes, type Executor } from '@basswood/db';
import { eq } from 'drizzle-orm';

/** Returns a random code that no scene has. */
export async function generateInviteCode(executor: Executor): Promise<string> {
  for (;;) {
    const code = Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
    if ((await executor.$count(scenes, eq(scenes.inviteCode, code))) === 0) return code;
  }
}

export async function replaceInviteCode(executor: Executor, sceneId: string): Promise<string> {
  const inviteCode = await generateInviteCode(executor);
  await executor.update(scenes).set({ inviteCode }).where(eq(scenes.id, sceneId));
  return inviteCode;
}

function pickCharacter(): string {
  return INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
}
