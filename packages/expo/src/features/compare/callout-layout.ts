import type { ScreenPoint, ViewSize } from '~/three/camera/view-projection';

/** The space that one label needs, in layout points. */
const LABEL_SIZE: ViewSize = { width: 104, height: 32 };
const LEADER_SIZE: ViewSize = { width: 76, height: 48 };

/** The part of a pane where labels may stand. */
export interface CalloutArea extends ViewSize {
  top: number;
}

function isLabelInside({ x, y }: ScreenPoint, { width, height, top }: CalloutArea): boolean {
  return (
    Math.min(x, width - x) >= LABEL_SIZE.width / 2 && Math.min(y - top, height - y) >= LABEL_SIZE.height / 2
  );
}

function doLabelsOverlap(a: ScreenPoint, b: ScreenPoint): boolean {
  return Math.abs(a.x - b.x) < LABEL_SIZE.width && Math.abs(a.y - b.y) < LABEL_SIZE.height;
}

/** Lists the four diagonals, starting with the one that points away from the center of `area`. */
function listCandidateOffsets(anchor: ScreenPoint, area: CalloutArea): ScreenPoint[] {
  const x = anchor.x < area.width / 2 ? -LEADER_SIZE.width : LEADER_SIZE.width;
  const y = anchor.y < (area.top + area.height) / 2 ? -LEADER_SIZE.height : LEADER_SIZE.height;
  return [
    { x, y },
    { x, y: -y },
    { x: -x, y },
    { x: -x, y: -y },
  ];
}

/** Returns the offset from each anchor to its label, or null where no space is left. Earlier anchors choose first. */
export function placeCallouts(
  anchors: readonly (ScreenPoint | null)[],
  area: CalloutArea,
): (ScreenPoint | null)[] {
  const labelCenters: ScreenPoint[] = [];
  return anchors.map((anchor) => {
    if (!anchor) return null;
    for (const offset of listCandidateOffsets(anchor, area)) {
      const center = { x: anchor.x + offset.x, y: anchor.y + offset.y };
      if (!isLabelInside(center, area) || labelCenters.some((other) => doLabelsOverlap(center, other)))
        continue;
      labelCenters.push(center);
      return offset;
    }
    return null;
  });
}
