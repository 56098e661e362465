import { evaluateOption } from '@basswood/core/kernel';
import { listOptionVolumes } from '@basswood/core/records';
import { scenes } from '@basswood/db';
import { drawThumbnail } from '@basswood/formats/thumbnail';
import { findOrCreateUser, storeSceneFile, updateAccount, type ServerContext } from '@basswood/server';
import { and, eq } from 'drizzle-orm';
import { seedMember, seedScene } from '../test/support/seed-scene';
import { SAMPLES } from './samples';
import { TEST_LOGINS } from './test-logins';

/** Creates the test logins, and each sample scene that the owner has no scene named after. */
export async function seedSamples(context: ServerContext): Promise<void> {
  const [ownerLogin, ...memberLogins] = TEST_LOGINS;
  const ownerId = await seedLogin(context, ownerLogin);
  const members = await Promise.all(
    memberLogins.map(async (login) => ({ userId: await seedLogin(context, login), role: login.role })),
  );

  for (const sample of SAMPLES) {
    const sceneCount = await context.db.$count(
      scenes,
      and(eq(scenes.ownerId, ownerId), eq(scenes.name, sample.name)),
    );
    if (sceneCount > 0) continue;
    const { sceneId } = await seedScene(context, ownerId, sample);
    for (const { userId, role } of members) await seedMember(context, sceneId, userId, role);
    await seedThumbnail(context, sceneId);
  }
}

async function seedLogin(
  { db, clock }: ServerContext,
  { email, displayName }: (typeof TEST_LOGINS)[number],
): Promise<string> {
  const userId = await findOrCreateUser(db, email, clock.now());
  await updateAccount(db, userId, { displayName });
  return userId;
}

async function seedThumbnail(context: ServerContext, sceneId: string): Promise<void> {
  const document = await context.hub.readDocument(sceneId);
  const { activeOptionId, ownerId } = document.scene;
  const png = await drawThumbnail(evaluateOption(listOptionVolumes(document, activeOptionId)), document);
  await storeSceneFile(context, { sceneId, userId: ownerId, kind: 'thumbnail', chunks: [png] });
}
