import type { Operation, SceneRecord } from '../protocol';
import { diffFields, listGroups } from './fields';
import { describeRecord, type ConflictDetails, type ConflictOutcome, type Notice } from './notices';
import type { Row, Stamp } from './scene-state';

const CREATED_GROUP = 'created';
/** Each deleter has a group of its own, so that a revival notifies all of them. */
const DELETED_GROUP_PREFIX = 'deleted/';

function isDeletion(group: string): boolean {
  return group.startsWith(DELETED_GROUP_PREFIX);
}

/** Returns the value groups that `operation` writes. Restoring a tombstone writes only those that differ. */
function listWrittenGroups(
  { op, entity, fields }: Operation,
  row: Row | undefined,
  after: SceneRecord | null,
): Set<string> {
  if (op === 'update') return listGroups(entity, fields);
  return row && after ? listGroups(entity, diffFields(entity, row.record, after)) : new Set();
}

function getOutcome(isWinnerDeletion: boolean, isLoserDeletion: boolean): ConflictOutcome {
  if (isWinnerDeletion) return 'deleted';
  return isLoserDeletion ? 'kept' : 'replaced';
}

export type Resolution = { isWon: true; notices: Notice[] } | { isWon: false; conflict: ConflictDetails };

/** Compares `operation` with each write to `row` by another client that its author had not seen. */
export function resolveConflicts(
  row: Row,
  operation: Operation,
  after: SceneRecord | null,
  own: Stamp,
): Resolution {
  const isDelete = operation.op === 'delete';
  const writtenGroups = listWrittenGroups(operation, row, after);
  const notices: Notice[] = [];
  for (const [group, other] of Object.entries(row.stamps)) {
    if (other.clientId === own.clientId || other.version <= operation.baseUpdatedAt) continue;
    const isLater = own.editedAt >= other.editedAt;
    const [winner, loser] = isLater ? [own, other] : [other, own];
    const describe = (outcome: ConflictOutcome): ConflictDetails => ({
      outcome,
      subject: describeRecord(row.entity, row.record),
      otherUserId: winner.userId,
    });

    const isConflict = isDelete ? !row.isDeleted : writtenGroups.has(group) || isDeletion(group);
    if (isConflict && !isLater) {
      return { isWon: false, conflict: describe(getOutcome(isDeletion(group), isDelete)) };
    }
    if (isConflict) {
      notices.push({ userId: loser.userId, cause: describe(getOutcome(isDelete, isDeletion(group))) });
    } else if (operation.op === 'update' && row.entity === 'volume' && group !== CREATED_GROUP) {
      notices.push({ userId: loser.userId, cause: describe('merged') });
    }
  }
  return { isWon: true, notices };
}

/** Returns the stamps of a row after `operation` has won. */
export function updateStamps(
  row: Row | undefined,
  operation: Operation,
  after: SceneRecord | null,
  stamp: Stamp,
): Row['stamps'] {
  if (operation.op === 'delete') return { ...row?.stamps, [DELETED_GROUP_PREFIX + stamp.clientId]: stamp };
  const stamps = Object.fromEntries(
    Object.entries(row?.stamps ?? {}).filter(([group]) => !isDeletion(group)),
  );
  for (const group of listWrittenGroups(operation, row, after)) stamps[group] = stamp;
  if (operation.op === 'create') stamps[CREATED_GROUP] = stamp;
  return stamps;
}
