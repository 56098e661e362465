import { getVolumeLabel, type Volume } from '@basswood/core/records';
import type { Entity, SceneRecord } from '../protocol';

/**
 * What a later edit by `otherUserId` did to the recipient's edit of `subject`:
 * - `replaced`: it wrote the same field group.
 * - `deleted`: it deleted the record.
 * - `kept`: it overrode the recipient's delete.
 * - `merged`: it wrote another group, so both edits stand.
 */
export type ConflictOutcome = 'replaced' | 'deleted' | 'kept' | 'merged';

export interface ConflictDetails {
  outcome: ConflictOutcome;
  subject: string;
  otherUserId: string;
}

export interface Notice {
  userId: string;
  /** The label of the recipient's gesture, when it was refused as a whole. */
  refusedLabel?: string;
  /** A conflict, or the text of the rule that the gesture broke. */
  cause: ConflictDetails | string;
}

export const STALE_UNDO_REASON = 'Someone has changed it since.';

export function describeRecord(entity: Entity, record: SceneRecord): string {
  if (entity === 'volume') return getVolumeLabel(record as Volume);
  if (entity === 'stroke') return 'a sketch line';
  return entity !== 'scene' && 'name' in record && record.name ? record.name : 'a scene setting';
}

export function formatRefusal(label: string, reason: string): string {
  return `“${label}” was not applied. ${reason}`;
}

const CONSEQUENCES: Record<ConflictOutcome, string> = {
  replaced: ', so your edit was replaced.',
  deleted: ' edited it.',
  kept: ' deleted it, so it is back.',
  merged: '. Both edits were kept.',
};

/** Returns the toast's text. `getDisplayName` returns undefined for a deleted account. */
export function formatNotice(
  { userId, refusedLabel, cause }: Notice,
  getDisplayName: (userId: string) => string | undefined,
): string {
  if (typeof cause === 'string') return formatRefusal(refusedLabel ?? 'Edit', cause);
  const { outcome, subject, otherUserId } = cause;
  const person =
    otherUserId === userId ? 'Your other window or device' : (getDisplayName(otherUserId) ?? 'Someone');
  const action = `${person} ${outcome === 'deleted' ? 'deleted' : 'changed'} ${subject} after you`;
  return refusedLabel ? formatRefusal(refusedLabel, `${action}.`) : action + CONSEQUENCES[outcome];
}

const MAX_SUMMARY_LINES = 3;

/** Joins `texts` into the text of one toast. */
export function summarizeNotices(texts: readonly string[]): string {
  const uniqueTexts = [...new Set(texts)];
  const lines = uniqueTexts.slice(0, MAX_SUMMARY_LINES);
  const remainingCount = uniqueTexts.length - lines.length;
  if (remainingCount > 0) {
    lines.push(`${remainingCount} more of your edits ${remainingCount === 1 ? 'was' : 'were'} affected.`);
  }
  return lines.join('\n');
}
