import { clipCell, createPlanRectangle, doBoxesShareSpace, extrudePolygon, type Cell } from '../convex';
import { mergeBoxes } from '../kernel/geometry/box';
import type { Task } from '../tasks';
import { findDividingPlane } from './dividing-plane';
import { AFTER, BEFORE, BOTH_SIDES, EMPTY_RANK, isSolidRank, type Operand } from './operands';

/** A cell with fewer operands is split by them directly. */
const MIN_DIVIDED_OPERAND_COUNT = 8;

/** Disjoint convex cells. */
export interface SolidDifference {
  addedCells: Cell[];
  removedCells: Cell[];
}

interface PendingCell {
  cell: Cell;
  /** The operands that may still pass through `cell`, in the order of `listOperands`. */
  operands: readonly Operand[];
  /** The highest rank known to contain the whole cell, in each option. */
  beforeRank: number;
  afterRank: number;
}

/** Returns the sides in which `operand` outranks what contains the cell. */
function getEffectiveSides({ rank, sides }: Operand, { beforeRank, afterRank }: PendingCell): number {
  return sides & ((rank > beforeRank ? BEFORE : 0) | (rank > afterRank ? AFTER : 0));
}

/** Returns the operands that can still turn part of the cell from solid to void, or back, in either option. */
function listDecidingOperands(pending: PendingCell): Operand[] {
  const { cell, beforeRank, afterRank } = pending;
  const solidSides = (isSolidRank(beforeRank) ? BEFORE : 0) | (isSolidRank(afterRank) ? AFTER : 0);
  const nearOperands = pending.operands.filter((operand) => doBoxesShareSpace(operand.box, cell.box));
  let undecidedSides = 0;
  for (const operand of nearOperands) {
    undecidedSides |=
      getEffectiveSides(operand, pending) & (isSolidRank(operand.rank) ? ~solidSides : solidSides);
  }
  return nearOperands.filter((operand) => (getEffectiveSides(operand, pending) & undecidedSides) !== 0);
}

/** Halves a cell with many operands, so that the planes of one do not slice all the others. */
function splitBetweenOperands(pending: PendingCell, candidates: readonly Operand[]): PendingCell[] | null {
  const { beforeRank, afterRank } = pending;
  const dividedOperands = candidates.filter(({ sides }) => sides !== BOTH_SIDES || beforeRank !== afterRank);
  if (dividedOperands.length < MIN_DIVIDED_OPERAND_COUNT) return null;
  const plane = findDividingPlane(dividedOperands.map(({ box }) => box));
  const upperCells: Cell[] = [];
  const lowerCell = plane && clipCell(pending.cell, plane, upperCells);
  if (!lowerCell || upperCells.length === 0) return null;
  return [lowerCell, upperCells[0]].map((cell) => ({ cell, operands: candidates, beforeRank, afterRank }));
}

/** Splits the cell by the first operand that enters it. Returns no parts when none can make the options differ. */
function splitByFirstOperand(pending: PendingCell, candidates: readonly Operand[]): PendingCell[] {
  const { beforeRank, afterRank } = pending;
  for (let index = 0; index < candidates.length; index++) {
    const { planes, rank, sides } = candidates[index];
    // Only operands of both options are left, and they act alike on equal ranks.
    if (sides === BOTH_SIDES && beforeRank === afterRank) break;
    const outsideCells: Cell[] = [];
    const insideCell = clipCell(pending.cell, planes, outsideCells);
    if (!insideCell) continue;
    const operands = candidates.slice(index + 1);
    const inside: PendingCell = {
      cell: insideCell,
      operands,
      beforeRank: sides & BEFORE ? Math.max(beforeRank, rank) : beforeRank,
      afterRank: sides & AFTER ? Math.max(afterRank, rank) : afterRank,
    };
    return [inside, ...outsideCells.map((cell) => ({ cell, operands, beforeRank, afterRank }))];
  }
  return [];
}

/** Divides the space round the changed operands until each cell is wholly solid or void in both options. */
export function* computeSolidDifference(operands: readonly Operand[]): Task<SolidDifference> {
  const difference: SolidDifference = { addedCells: [], removedCells: [] };
  const changedBoxes = operands.filter(({ sides }) => sides !== BOTH_SIDES).map(({ box }) => box);
  if (changedBoxes.length === 0) return difference;
  const box = changedBoxes.reduce(mergeBoxes);
  const cell = extrudePolygon(createPlanRectangle(box), box[2], box[5]);
  const stack: PendingCell[] = [{ cell, operands, beforeRank: EMPTY_RANK, afterRank: EMPTY_RANK }];
  for (let pending = stack.pop(); pending; pending = stack.pop()) {
    const candidates = listDecidingOperands(pending);
    const parts = splitBetweenOperands(pending, candidates) ?? splitByFirstOperand(pending, candidates);
    for (const part of parts) stack.push(part);
    const isSolidAfter = isSolidRank(pending.afterRank);
    if (parts.length === 0 && isSolidAfter !== isSolidRank(pending.beforeRank)) {
      (isSolidAfter ? difference.addedCells : difference.removedCells).push(pending.cell);
    }
    yield 0;
  }
  return difference;
}
