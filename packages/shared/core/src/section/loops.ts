import { measureSignedArea, type Ring } from '../math';
import { listCornerIndices } from '../records';
import { WELD_TOLERANCE, type Outline } from './outline';

/** Returns the index of the vertex in `candidates` that makes the sharpest right turn at `current`. */
function findRightmostTurn(
  { xs, ys }: Outline,
  previous: number,
  current: number,
  candidates: number[],
): number {
  if (candidates.length === 1) return 0;
  const inX = xs[current] - xs[previous];
  const inY = ys[current] - ys[previous];
  const angles = candidates.map((next) => {
    const outX = xs[next] - xs[current];
    const outY = ys[next] - ys[current];
    return Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY);
  });
  return angles.indexOf(Math.min(...angles));
}

/** Turning right at each junction follows one void, so two voids that meet at a corner stay separate. */
function listCircuits(outline: Outline): number[][] {
  const successors = new Map<number, number[]>();
  for (let index = 0; index < outline.edges.length; index += 2) {
    const start = outline.edges[index];
    successors.set(start, [...(successors.get(start) ?? []), outline.edges[index + 1]]);
  }

  const circuits: number[][] = [];
  for (const [first, firstSuccessors] of successors) {
    while (firstSuccessors.length > 0) {
      // The first edge stays available until the walk takes it again, which completes the circuit.
      const second = firstSuccessors[0];
      const circuit: number[] = [];
      let previous = first;
      let current = second;
      do {
        const candidates = successors.get(current)!;
        const [next] = candidates.splice(findRightmostTurn(outline, previous, current, candidates), 1);
        circuit.push(current);
        previous = current;
        current = next;
      } while (previous !== first || current !== second);
      circuits.push(circuit);
    }
  }
  return circuits;
}

/** Splits `circuit` at each vertex that it visits twice. */
function splitIntoCycles(circuit: number[]): number[][] {
  const cycles: number[][] = [];
  const path: number[] = [];
  const pathIndices = new Map<number, number>();
  for (const vertex of circuit) {
    const pathIndex = pathIndices.get(vertex);
    if (pathIndex !== undefined && path[pathIndex] === vertex) cycles.push(path.splice(pathIndex));
    pathIndices.set(vertex, path.push(vertex) - 1);
  }
  cycles.push(path);
  return cycles;
}

function removeCollinearPoints(ring: Ring): Ring {
  return listCornerIndices(ring, WELD_TOLERANCE).map((index) => ring[index]);
}

/** Chains the edges of `outline` into simple loops: counter-clockwise around material, clockwise around voids. */
export function chainLoops(outline: Outline): Ring[] {
  return listCircuits(outline)
    .flatMap(splitIntoCycles)
    .map((cycle) => removeCollinearPoints(cycle.map((vertex) => [outline.xs[vertex], outline.ys[vertex]])))
    .filter((ring) => ring.length >= 3 && measureSignedArea(ring) !== 0);
}
