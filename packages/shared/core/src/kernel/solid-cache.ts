import {
  listOptionContext,
  listOptionVolumes,
  type DocumentChange,
  type SceneDocument,
  type Volume,
} from '../records';
import { evaluateOption } from './option-solid';
import type { OptionSolid, OptionSolids, SolidPatch } from './types';

const DEFAULT_MAX_BYTES = 160 * 1024 * 1024;
/** Compare shows two options. They are kept whatever their size, or each frame would evaluate them again. */
const MAX_VISIBLE_SOLIDS = 2;

export interface SolidCache extends OptionSolids {
  /** Call after each change of the document, once `getDocument` returns the new one. */
  applyChange(change: DocumentChange): void;
}

interface CacheEntry {
  optionId: string;
  solid: OptionSolid;
  demolishedIds: ReadonlySet<string>;
  /** The volumes that the preview overrides. Null stands for a removed one. */
  preview: ReadonlyMap<string, Volume | null>;
  lastUse: number;
}

function indexPatch(patch: SolidPatch | null): CacheEntry['preview'] {
  const volumesById = new Map<string, Volume | null>();
  for (const id of patch?.remove ?? []) volumesById.set(id, null);
  for (const volume of patch?.put ?? []) volumesById.set(volume.id, volume);
  return volumesById;
}

/** Returns the record that the entry's solid should hold for `id`, or null for none. */
function resolveVolume(entry: CacheEntry, sceneDocument: SceneDocument, id: string): Volume | null {
  const previewed = entry.preview.get(id);
  if (previewed !== undefined) return previewed;
  const volume = sceneDocument.volumes.get(id);
  if (!volume) return null;
  const isIncluded =
    volume.kind === 'context' ? !entry.demolishedIds.has(id) : volume.optionId === entry.optionId;
  return isIncluded ? volume : null;
}

/** Brings the volumes `ids` of the entry's solid up to date, and returns whether any of them changed. */
function syncVolumes(entry: CacheEntry, sceneDocument: SceneDocument, ids: Iterable<string>): boolean {
  const { solid } = entry;
  const put: Volume[] = [];
  const remove: string[] = [];
  for (const id of new Set(ids)) {
    const volume = resolveVolume(entry, sceneDocument, id);
    const current = solid.getPlacedVolume(id)?.volume;
    if (volume && volume !== current) put.push(volume);
    if (!volume && (current || solid.failures.has(id))) remove.push(id);
  }
  if (put.length === 0 && remove.length === 0) return false;
  solid.apply({ put, remove });
  return true;
}

/** Keeps each option's solid once it is asked for, and drops the least recently used above `maxBytes`. */
export function createSolidCache(getDocument: () => SceneDocument, maxBytes = DEFAULT_MAX_BYTES): SolidCache {
  const entries = new Map<string, CacheEntry>();
  const listeners = new Set<() => void>();
  let useCount = 0;

  function evictEntries(): void {
    const newestFirst = Array.from(entries.values()).sort((a, b) => b.lastUse - a.lastUse);
    let totalBytes = 0;
    let visibleCount = 0;
    for (const { optionId, solid, preview, lastUse } of newestFirst) {
      const isVisible = solid.getReadyDisplay().chunks.length > 0 && visibleCount++ < MAX_VISIBLE_SOLIDS;
      const isInUse = isVisible || preview.size > 0 || lastUse === useCount;
      const bytes = solid.estimateMemoryBytes();
      if (isInUse || totalBytes + bytes <= maxBytes) totalBytes += bytes;
      else entries.delete(optionId);
    }
  }

  function createEntry(optionId: string): CacheEntry {
    const sceneDocument = getDocument();
    const volumes = listOptionVolumes(sceneDocument, optionId).concat(
      listOptionContext(sceneDocument, optionId),
    );
    const demolishedIds = new Set(sceneDocument.options.get(optionId)?.demolishedIds);
    return { optionId, solid: evaluateOption(volumes), demolishedIds, preview: new Map(), lastUse: -1 };
  }

  function getEntry(optionId: string): CacheEntry {
    const entry = entries.get(optionId) ?? createEntry(optionId);
    if (entry.lastUse !== useCount) {
      entry.lastUse = ++useCount;
      entries.set(optionId, entry);
      evictEntries();
    }
    return entry;
  }

  function notifyListeners(): void {
    for (const listener of Array.from(listeners)) listener();
  }

  function setPreview(optionId: string, patch: SolidPatch | null): void {
    const entry = patch ? getEntry(optionId) : entries.get(optionId);
    if (!entry) return;
    const previousIds = Array.from(entry.preview.keys());
    entry.preview = indexPatch(patch);
    if (syncVolumes(entry, getDocument(), previousIds.concat(Array.from(entry.preview.keys()))))
      notifyListeners();
  }

  function applyChange(change: DocumentChange): void {
    for (const { id } of change.option.removed) entries.delete(id);
    const volumeIds = change.volume.put.concat(change.volume.removed).map(({ id }) => id);
    let hasChanged = false;
    for (const entry of entries.values()) {
      const option = change.option.put.find(({ id }) => id === entry.optionId);
      const ids = option
        ? volumeIds.concat(Array.from(entry.demolishedIds), option.demolishedIds)
        : volumeIds;
      if (option) entry.demolishedIds = new Set(option.demolishedIds);
      if (syncVolumes(entry, getDocument(), ids)) hasChanged = true;
    }
    // A listener may be showing figures of an option whose solid has been evicted.
    if (hasChanged || volumeIds.length > 0) notifyListeners();
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { getSolid: (optionId) => getEntry(optionId).solid, setPreview, applyChange, subscribe };
}
