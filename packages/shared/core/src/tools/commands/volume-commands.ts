import {
  createPatch,
  findPatchError,
  glueToNeighbor,
  listGroups,
  moveGroups,
  resizeVolume,
  setKeptInsideVoids,
  setOperation,
  type VolumeChanges,
} from '../../editing';
import { nestCut, releasePlacement } from '../../glue';
import type { OptionSolid, PlacedVolume } from '../../kernel';
import {
  createTransform,
  getOrigin,
  subtractVectors,
  toRadians,
  type Transform,
  type Vec3,
} from '../../math';
import { getDimensionRange, type Result, type Volume } from '../../records';
import { createTurn, getCenter, getHeading, type AxisName } from '../../shapes';
import { checkRange, getSizeLabel } from '../dimensions';
import { findLockError } from '../selection';
import type { StateMachine } from '../state-machine';

/** The inspector's edits of one volume. A refusal is returned, so that it can be shown beside its field. */
export interface VolumeCommands {
  setSize(volumeId: string, axis: AxisName, size: number): Result;
  setPosition(volumeId: string, origin: Vec3): Result;
  setTurn(volumeId: string, degrees: number): Result;
  /** Turns a door or window to face the other side of its wall. */
  flipVolume(volumeId: string): Result;
  setOperation(volumeId: string, csgOp: Volume['csgOp']): Result;
  setGlued(volumeId: string, isGlued: boolean): Result;
  setKeptInsideVoids(volumeId: string, isKept: boolean): Result;
  cutEverything(volumeId: string): Result;
}

/** Returns the changes, or the reason why there can be none. */
type VolumeEdit = (solid: OptionSolid, placed: PlacedVolume) => VolumeChanges | string;

function applyMotion(solid: OptionSolid, { volume }: PlacedVolume, motion: Transform): VolumeChanges {
  return { update: moveGroups(solid, listGroups(solid, [volume.id]), motion).flat() };
}

export function createVolumeCommands({ context, transition }: StateMachine): VolumeCommands {
  const { host } = context;

  function editVolume(label: string, volumeId: string, edit: VolumeEdit): Result {
    transition(context.reset);
    const solid = host.getSolid();
    const placed = solid.getPlacedVolume(volumeId);
    const changes = placed
      ? (findLockError([placed]) ?? edit(solid, placed))
      : 'This volume has been deleted.';
    if (typeof changes === 'string') return { ok: false, reason: changes };
    const reason = findPatchError(createPatch(solid, changes));
    if (reason) return { ok: false, reason };
    transition(() => context.commit({ label, changes }));
    return { ok: true, value: undefined };
  }

  return {
    setSize: (volumeId, axis, size) =>
      editVolume('Resize', volumeId, (solid, placed) => {
        const limits = {
          label: getSizeLabel(placed, axis),
          kind: 'length',
          range: getDimensionRange(placed.volume, axis),
        } as const;
        const checked = checkRange(limits, size, host.getDocument().scene.units);
        return checked.ok ? { update: resizeVolume(solid, volumeId, axis, size) } : checked.reason;
      }),
    setPosition: (volumeId, origin) =>
      editVolume('Move', volumeId, (solid, placed) =>
        applyMotion(solid, placed, createTransform(subtractVectors(origin, getOrigin(placed.world)))),
      ),
    setTurn: (volumeId, degrees) =>
      editVolume('Turn', volumeId, (solid, placed) =>
        applyMotion(
          solid,
          placed,
          createTurn(getCenter(placed), toRadians(degrees) - getHeading(placed.world)),
        ),
      ),
    flipVolume: (volumeId) =>
      editVolume('Flip', volumeId, (solid, placed) =>
        applyMotion(solid, placed, createTurn(getCenter(placed), Math.PI)),
      ),
    setOperation: (volumeId, csgOp) =>
      editVolume('Add or subtract', volumeId, (solid, placed) => setOperation(solid, placed, csgOp)),
    setGlued: (volumeId, isGlued) =>
      editVolume('Glue', volumeId, (solid, placed) => {
        const placement = isGlued ? glueToNeighbor(solid, placed) : releasePlacement(placed);
        return placement ? { update: [placement] } : 'Move it against another volume first.';
      }),
    setKeptInsideVoids: (volumeId, isKept) =>
      editVolume('Keep inside voids', volumeId, (solid, placed) => setKeptInsideVoids(solid, placed, isKept)),
    cutEverything: (volumeId) =>
      editVolume('Cut everything', volumeId, (solid, placed) => ({ update: [nestCut(solid, placed)] })),
  };
}
