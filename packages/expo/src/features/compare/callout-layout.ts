import type { ScreenPoint, ViewSize } from '@basswood/core/camera';

/** The space that one label needs, in layout points. */
const LABEL_SIZE: ViewSize = { width: 104, height: 32 };
const LEADER_SIZE: ViewSize = { width: 96, height: 36 };

/** The part of a pane where labels may stand. */
interface CalloutArea extends ViewSize {
  top: number;
}

function isLabelInside({ x, y }: ScreenPoint, { width, height, top }: CalloutArea): boolean {
  return (
    Math.min(x, width - x) >= LABEL_SIZE.width / 2 && Math.min(y - top, height - y) >= LABEL_SIZE.height / 2
  );
}

/** `reach` is in label sizes: 0.5 tests a point against a label, and 1 tests two labels. */
function isWithinReach(center: ScreenPoint, point: ScreenPoint | null, reach: number): boolean {
  return (
    point !== null &&
    Math.abs(center.x - point.x) < reach * LABEL_SIZE.width &&
    Math.abs(center.y - point.y) < reach * LABEL_SIZE.height
  );
}

/** Lists places round `anchor`, starting on the side away from the center of `area`. */
function listCandidateOffsets(anchor: ScreenPoint, area: CalloutArea): ScreenPoint[] {
  const outwardX = anchor.x < area.width / 2 ? -LEADER_SIZE.width : LEADER_SIZE.width;
  const outwardY = anchor.y < (area.top + area.height) / 2 ? -LEADER_SIZE.height : LEADER_SIZE.height;
  return [outwardX, -outwardX].flatMap((x) => [outwardY, -outwardY, -2 * outwardY].map((y) => ({ x, y })));
}

/**
 * Returns the offset from each anchor to its label, or null where no space is left. Earlier anchors choose first.
 * `occupiedCenters` are the centers of other labels, which stay uncovered.
 */
export function placeCallouts(
  anchors: readonly (ScreenPoint | null)[],
  area: CalloutArea,
  occupiedCenters: readonly ScreenPoint[] = [],
): (ScreenPoint | null)[] {
  const labelCenters = occupiedCenters.slice();

  function isFree(center: ScreenPoint): boolean {
    return (
      isLabelInside(center, area) &&
      !labelCenters.some((other) => isWithinReach(center, other, 1)) &&
      !anchors.some((anchor) => isWithinReach(center, anchor, 0.5))
    );
  }

  return anchors.map((anchor) => {
    if (!anchor) return null;
    for (const offset of listCandidateOffsets(anchor, area)) {
      const center = { x: anchor.x + offset.x, y: anchor.y + offset.y };
      if (!isFree(center)) continue;
      labelCenters.push(center);
      return offset;
    }
    return null;
  });
}
