import type { ScreenPoint, ViewSize } from '@basswood/core/camera';
import { clampValue, type Vec3 } from '@basswood/core/math';
import { getMidpoint } from '@basswood/core/shapes';
import type { Dimension } from '@basswood/core/tools';

/** All in layout points. */
const PILL_HEIGHT = 26;
const PILL_PADDING = 20;
const CHARACTER_WIDTH = 7.2;
const EDGE_GAP = 14;
const HANDLE_SIZE = 34;

/** A rectangle given by its center. */
export interface PillBox extends ScreenPoint, ViewSize {}

export interface ScreenArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

type ProjectPoint = (point: Vec3) => ScreenPoint | null;

export function createPillBox(text: string, { x, y }: ScreenPoint): PillBox {
  return { x, y, width: PILL_PADDING + CHARACTER_WIDTH * text.length, height: PILL_HEIGHT };
}

export function clampPillBox(box: PillBox, area: ScreenArea): PillBox {
  return {
    ...box,
    x: clampValue(box.x, area.left + box.width / 2, area.right - box.width / 2),
    y: clampValue(box.y, area.top + box.height / 2, area.bottom - box.height / 2),
  };
}

function measureOverlap(a: PillBox, b: PillBox): number {
  const width = (a.width + b.width) / 2 - Math.abs(a.x - b.x);
  const height = (a.height + b.height) / 2 - Math.abs(a.y - b.y);
  return Math.max(0, width) * Math.max(0, height);
}

/** Returns positions on both sides of each edge, scored by how far they lie outside the other edges. */
function listCandidates(
  { text, segments }: Dimension,
  projectPoint: ProjectPoint,
): { box: PillBox; score: number }[] {
  const edges = segments.flatMap((segment) => {
    const [start, end, middle] = [...segment, getMidpoint(segment)].map(projectPoint);
    return start && end && middle ? [{ start, end, middle }] : [];
  });
  return edges.flatMap(({ start, end, middle }) => {
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    const across =
      length < 1 ? { x: 1, y: 0 } : { x: (end.y - start.y) / length, y: (start.x - end.x) / length };
    const { width, height } = createPillBox(text, middle);
    const clearance = EDGE_GAP + (Math.abs(across.x) * width + Math.abs(across.y) * height) / 2;
    return [1, -1, 2.2, -2.2].map((factor) => {
      const [x, y] = [Math.sign(factor) * across.x, Math.sign(factor) * across.y];
      const depthInside = Math.max(
        ...edges.map((other) => (other.middle.x - middle.x) * x + (other.middle.y - middle.y) * y),
      );
      const distance = Math.abs(factor) * clearance;
      // Above and to the right is preferred, where a hand hides the least.
      return {
        box: { x: middle.x + x * distance, y: middle.y + y * distance, width, height },
        score: x - 2 * y - depthInside - 10 * Math.abs(factor),
      };
    });
  });
}

/** Places each pill beside an outer edge, inside `area` and clear of `handlePoints` and of the other pills. */
export function layoutPills(
  dimensions: readonly Dimension[],
  handlePoints: readonly Vec3[],
  projectPoint: ProjectPoint,
  area: ScreenArea,
  otherBoxes: readonly PillBox[] = [],
): (PillBox | null)[] {
  const handleBoxes = handlePoints
    .flatMap((point) => projectPoint(point) ?? [])
    .map((point) => ({ ...point, width: HANDLE_SIZE, height: HANDLE_SIZE }));
  const obstacles = [...otherBoxes, ...handleBoxes];
  return dimensions.map((dimension) => {
    const [best] = listCandidates(dimension, projectPoint)
      .map(({ box, score }) => {
        const clamped = clampPillBox(box, area);
        const overlap = obstacles.reduce((sum, obstacle) => sum + measureOverlap(clamped, obstacle), 0);
        return { box: clamped, score: score - overlap - Math.hypot(clamped.x - box.x, clamped.y - box.y) };
      })
      .sort((a, b) => b.score - a.score);
    if (best)
      obstacles.push({
        ...best.box,
        width: best.box.width + EDGE_GAP,
        height: best.box.height + 2 * EDGE_GAP,
      });
    return best?.box ?? null;
  });
}
