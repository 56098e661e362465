import type { Role, Scene } from '@basswood/core/records';
import { memberships, scenes, users, type Database } from '@basswood/db';
import { and, desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { MemberName } from '../members/list-members';

const MAX_AVATAR_COUNT = 4;

export interface SceneSummary extends Pick<Scene, 'id' | 'name' | 'units' | 'thumbnailPath' | 'updatedAt'> {
  role: Role;
  memberCount: number;
  /** The earliest members, for avatars. */
  members: MemberName[];
}

/** Returns the scenes of `userId`, most recently updated first, in one query. */
export async function listScenes(db: Database, userId: string): Promise<SceneSummary[]> {
  const ownMembership = alias(memberships, 'own_membership');
  const earliestMembers = db
    .select({ member: sql`json_build_object('userId', ${users.id}, 'displayName', ${users.displayName})` })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.sceneId, scenes.id))
    .orderBy(memberships.joinedAt, memberships.userId)
    .limit(MAX_AVATAR_COUNT);

  const rows = await db
    .select({
      id: scenes.id,
      name: scenes.name,
      units: scenes.units,
      thumbnailPath: scenes.thumbnailPath,
      updatedAt: scenes.updatedAt,
      role: ownMembership.role,
      memberCount: db.$count(memberships, eq(memberships.sceneId, scenes.id)),
      members: sql<MemberName[]>`to_json(array${earliestMembers})`,
    })
    .from(ownMembership)
    .innerJoin(scenes, eq(scenes.id, ownMembership.sceneId))
    .where(and(eq(ownMembership.userId, userId), eq(scenes.deleted, false)))
    .orderBy(desc(scenes.updatedAt), scenes.id);
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}
