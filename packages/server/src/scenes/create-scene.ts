import { DEFAULT_PROGRAM_TYPES, type Scene } from '@basswood/core/records';
import { memberships, options, scenes } from '@basswood/db';
import { TRPCError } from '@trpc/server';
import { generateInviteCode } from '../members/invite-codes';
import type { Services } from '../services';
import { findSceneAccess } from './access';

const FIRST_OPTION_NAME = 'Option A';

export interface NewScene extends Pick<Scene, 'id' | 'name' | 'units'> {
  optionId: string;
}

/** Creates a scene with its owner and first option. Idempotent, so a request whose reply was lost can be repeated. */
export async function createScene(
  { db, clock }: Services,
  ownerId: string,
  { id, optionId, name, units }: NewScene,
): Promise<void> {
  const now = clock.now();
  await db.transaction(async (transaction) => {
    const [insertedScene] = await transaction
      .insert(scenes)
      .values({
        id,
        ownerId,
        name,
        units,
        inviteCode: await generateInviteCode(transaction),
        activeOptionId: optionId,
        programTypes: DEFAULT_PROGRAM_TYPES,
        updatedAt: now,
      })
      .onConflictDoNothing({ target: scenes.id })
      .returning({ id: scenes.id });

    if (!insertedScene) {
      if ((await findSceneAccess(transaction, id, ownerId)) === 'owner') return;
      throw new TRPCError({ code: 'CONFLICT', message: 'A scene with this id already exists.' });
    }
    await transaction
      .insert(memberships)
      .values({ sceneId: id, userId: ownerId, role: 'owner', joinedAt: now });
    await transaction
      .insert(options)
      .values({ sceneId: id, id: optionId, name: FIRST_OPTION_NAME, createdAt: now });
  });
}
