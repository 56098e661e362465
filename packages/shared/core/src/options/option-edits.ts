import { copyVolumes } from '../editing';
import type { OptionSolid } from '../kernel';
import {
  getLineageId,
  listOptions,
  listOptionStrokes,
  listOptionVolumes,
  type Edit,
  type Option,
  type Reference,
  type SceneDocument,
  type Volume,
} from '../records';
import { suggestOptionName } from './option-names';

interface OptionSource {
  document: SceneDocument;
  option: Option;
  solid: OptionSolid;
}

function listOwnReferences(document: SceneDocument, optionId: string): Reference[] {
  return [...document.references.values()].filter((reference) => reference.optionId === optionId);
}

function createVolumeEdit(record: Volume): Edit {
  return { op: 'create', entity: 'volume', record };
}

/** Returns a new option and the edits that create it with a copy of everything in `source`. */
export function duplicateOption(
  { document, option: sourceOption, solid }: OptionSource,
  createId: () => string,
  timestamp: string,
): { option: Option; edits: Edit[] } {
  const options = listOptions(document);
  // Options are ordered by `createdAt`, so a device with a slow clock must not date the copy before the others.
  const createdAt = Math.max(Date.parse(timestamp), Date.parse(options[options.length - 1].createdAt) + 1);
  const optionId = createId();
  const option: Option = {
    ...sourceOption,
    id: optionId,
    name: suggestOptionName(options),
    parentOptionId: sourceOption.id,
    createdAt: new Date(createdAt).toISOString(),
  };
  const volumeIds = listOptionVolumes(document, sourceOption.id).map((volume) => volume.id);
  const edits: Edit[] = [
    { op: 'create', entity: 'option', record: option },
    ...copyVolumes(solid, volumeIds, { optionId, createId, keepLineage: true }).map(createVolumeEdit),
    ...listOptionStrokes(document, sourceOption.id).map((stroke): Edit => ({
      op: 'create',
      entity: 'stroke',
      record: { ...stroke, id: createId(), optionId },
    })),
    ...listOwnReferences(document, sourceOption.id).map((reference): Edit => ({
      op: 'create',
      entity: 'reference',
      record: { ...reference, id: createId(), optionId },
    })),
  ];
  return { option, edits };
}

/**
 * Returns the edits that copy `volumeIds`, and what is glued to them, to the same place in another option.
 * A copy keeps its lineage, so that Compare matches it with its source, unless the target already holds that lineage.
 */
export function createCopyToOptionEdits(
  { document, solid }: Omit<OptionSource, 'option'>,
  volumeIds: readonly string[],
  targetOptionId: string,
  createId: () => string,
): Edit[] {
  const usedLineageIds = new Set(listOptionVolumes(document, targetOptionId).map(getLineageId));
  return copyVolumes(solid, volumeIds, { optionId: targetOptionId, createId, keepLineage: true })
    .map((copy) => (usedLineageIds.has(getLineageId(copy)) ? { ...copy, lineageId: copy.id } : copy))
    .map(createVolumeEdit);
}
