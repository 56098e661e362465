import { copyGroups, deleteVolumes, listGroups, type VolumeGroup } from '../../editing';
import { findVolumesNear, getGlueContact } from '../../glue';
import type { OptionSolid } from '../../kernel';
import {
  addVectors,
  createTransform,
  dotVectors,
  getAxis,
  measureDistance,
  scaleVector,
  type Vec3,
} from '../../math';
import { getLineageId, type Edit, type Volume } from '../../records';
import { CONTACT_TOLERANCE, getCenter, listCorners, measureExtent } from '../../shapes';
import { createMove, createMoveDraft } from '../move/move-draft';
import { findLockError, listSelectedVolumes } from '../selection';
import type { StateMachine } from '../state-machine';

/** In metres, between an original and its duplicate. */
const DUPLICATE_GAPS = { component: 0.3, other: 1 };

type VolumeAttributes = Partial<Pick<Volume, 'name' | 'color' | 'locked' | 'floorHeight'>>;

export interface SelectionCommands {
  selectAll(): void;
  deleteSelection(): void;
  /** Puts a copy beside the selection. Its distance and the number of copies can then be typed. */
  duplicateSelection(): void;
  copySelection(): void;
  /** Pastes in place, or beside what is already there. */
  pasteClipboard(): void;
  updateVolumes(volumeIds: readonly string[], attributes: VolumeAttributes): void;
}

/** Returns an offset that clears the groups: across a wall, or else along the side of their face with more room. */
function getClearOffset(solid: OptionSolid, groups: VolumeGroup[]): Vec3 {
  const [[first]] = groups;
  const direction = getAxis(first.world, first.volume.kind === 'wall' && groups.length === 1 ? 1 : 0);
  const { min, max } = measureExtent(
    groups.flatMap(([root]) => listCorners(root)),
    direction,
  );
  const contact = getGlueContact(solid, first);
  const sign =
    contact && dotVectors(getCenter(contact.host), direction) < (min + max) / 2 - CONTACT_TOLERANCE ? -1 : 1;
  return scaleVector(
    direction,
    sign * (max - min + DUPLICATE_GAPS[first.volume.kind === 'component' ? 'component' : 'other']),
  );
}

function findPasteOffset(solid: OptionSolid, groups: VolumeGroup[]): Vec3 {
  const step = getClearOffset(solid, groups);
  const isOccupied = (center: Vec3): boolean =>
    findVolumesNear(solid, center).some(
      (other) => measureDistance(getCenter(other), center) < CONTACT_TOLERANCE,
    );
  let offset: Vec3 = [0, 0, 0];
  while (isOccupied(addVectors(getCenter(groups[0][0]), offset))) offset = addVectors(offset, step);
  return offset;
}

export function createSelectionCommands({ context, transition }: StateMachine): SelectionCommands {
  const { host } = context;
  let clipboard: VolumeGroup[] = [];

  function deleteSelection(): void {
    const lockError = findLockError(listSelectedVolumes(host));
    if (lockError) return host.reportRefusal(lockError);
    transition(() =>
      context.commit({
        label: 'Delete',
        changes: deleteVolumes(host.getSolid(), host.getSelection()),
        subjectIds: [],
      }),
    );
  }

  function duplicateSelection(): void {
    transition(() => {
      const groups = listGroups(host.getSolid(), host.getSelection());
      if (groups.length === 0) return null;
      const move = {
        ...createMove(groups, getCenter(groups[0][0]), true),
        offset: getClearOffset(host.getSolid(), groups),
      };
      context.switchTool('move');
      return context.commit(createMoveDraft(context, move));
    });
  }

  function pasteClipboard(): void {
    if (clipboard.length === 0) return;
    transition(() => {
      const solid = host.getSolid();
      const lineageIds = new Set(solid.listPlacedVolumes().map(({ volume }) => getLineageId(volume)));
      const keepLineage = !clipboard.flat().some(({ volume }) => lineageIds.has(getLineageId(volume)));
      const target = { optionId: host.getOptionId(), createId: host.createId, keepLineage };
      const copies = copyGroups(solid, clipboard, createTransform(findPasteOffset(solid, clipboard)), target);
      context.switchTool('move');
      return context.commit({
        label: 'Paste',
        changes: { create: copies.flat() },
        subjectIds: copies.map(([root]) => root.volume.id),
      });
    });
  }

  return {
    selectAll: () =>
      host.setSelection(
        host
          .getSolid()
          .listPlacedVolumes()
          .flatMap(({ volume }) => (volume.kind === 'context' ? [] : volume.id)),
      ),
    deleteSelection,
    duplicateSelection,
    copySelection() {
      if (host.getSelection().length > 0) clipboard = listGroups(host.getSolid(), host.getSelection());
    },
    pasteClipboard,
    updateVolumes(volumeIds, fields) {
      host.submitEdits(
        volumeIds.map((id): Edit => ({ op: 'update', entity: 'volume', id, fields })),
        'Edit',
      );
    },
  };
}
