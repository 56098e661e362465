import type { Membership, Role, Scene } from '@basswood/core/records';
import { memberships, removedMembers, scenes, users, type Database } from '@basswood/db';
import { eq } from 'drizzle-orm';
import { createSceneDeletedError } from '../scenes/access';

export interface MemberName {
  userId: string;
  displayName: string;
}

export type Member = MemberName & Pick<Membership, 'role' | 'joinedAt'>;

export interface SceneSharing {
  /** The role of the caller. */
  role: Role;
  /** Null for a viewer, who could otherwise leave and rejoin with `defaultRole`. */
  inviteCode: string | null;
  defaultRole: Scene['defaultRole'];
  members: Member[];
  /** Empty unless the caller is the owner. */
  removedMembers: MemberName[];
}

const nameColumns = { userId: users.id, displayName: users.displayName };

export async function readSharing(db: Database, sceneId: string, role: Role): Promise<SceneSharing> {
  const [scene] = await db
    .select({ inviteCode: scenes.inviteCode, defaultRole: scenes.defaultRole })
    .from(scenes)
    .where(eq(scenes.id, sceneId));
  if (!scene) throw createSceneDeletedError();
  return {
    role,
    inviteCode: role === 'viewer' ? null : scene.inviteCode,
    defaultRole: scene.defaultRole,
    members: await listMembers(db, sceneId),
    removedMembers: role === 'owner' ? await listRemovedMembers(db, sceneId) : [],
  };
}

async function listMembers(db: Database, sceneId: string): Promise<Member[]> {
  const rows = await db
    .select({ ...nameColumns, role: memberships.role, joinedAt: memberships.joinedAt })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.sceneId, sceneId))
    .orderBy(memberships.joinedAt, memberships.userId);
  return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

function listRemovedMembers(db: Database, sceneId: string): Promise<MemberName[]> {
  return db
    .select(nameColumns)
    .from(removedMembers)
    .innerJoin(users, eq(users.id, removedMembers.userId))
    .where(eq(removedMembers.sceneId, sceneId))
    .orderBy(removedMembers.removedAt);
}
