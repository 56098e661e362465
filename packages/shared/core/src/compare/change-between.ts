import { measureCellVolume, type Cell } from '../convex';
import type { OptionSolid } from '../kernel';
import { completeTask, type Task } from '../tasks';
import { listOperands } from './operands';
import { computeSolidDifference, type SolidDifference } from './solid-difference';
import { listVolumeChanges, type VolumeChange } from './volume-changes';

export interface OptionChange extends SolidDifference {
  /** In m³: solid in the second option and void in the first. */
  addedVolume: number;
  /** In m³: solid in the first option and void in the second. */
  removedVolume: number;
  volumeChanges: VolumeChange[];
}

export function sumCellVolumes(cells: readonly Cell[]): number {
  return cells.reduce((sum, cell) => sum + measureCellVolume(cell), 0);
}

/** `changeBetween` in steps. It reads both solids in its first step only, so they may change while it runs. */
export function* computeChange(before: OptionSolid, after: OptionSolid): Task<OptionChange> {
  const volumeChanges = listVolumeChanges(before, after);
  const difference = yield* computeSolidDifference(listOperands(volumeChanges, after));
  return {
    ...difference,
    addedVolume: sumCellVolumes(difference.addedCells),
    removedVolume: sumCellVolumes(difference.removedCells),
    volumeChanges,
  };
}

/** Returns the exact difference between two solids. It works only where volumes differ, and evaluates no surfaces. */
export function changeBetween(before: OptionSolid, after: OptionSolid): OptionChange {
  return completeTask(computeChange(before, after));
}
