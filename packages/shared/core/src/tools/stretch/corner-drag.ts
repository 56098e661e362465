import { reshapeVolume } from '../../editing';
import { invertTransform, measureDistance, transformPoint, type Vec3 } from '../../math';
import {
  findFace,
  getFaceDepthRange,
  getFacePlane,
  listFaces,
  measureAlong,
  measureFaceDepth,
  moveProfilePoint,
  offsetBoxFace,
  type Face,
  type Placement,
} from '../../shapes';
import { snapOnPlane, type Snap } from '../../snapping';
import { createLengthDimension } from '../gestures/polyline';
import type { Draft, ToolContext, ToolState } from '../state';

/** Returns the two sides that meet at the corner where side `cornerIndex` starts. */
function listAdjacentSides(placement: Placement, cornerIndex: number): Face[] {
  const faces = listFaces(placement);
  const corner = faces[cornerIndex].corners[3];
  return [faces[cornerIndex], faces.find(({ corners }) => measureDistance(corners[2], corner) === 0) as Face];
}

/** A profile's point moves alone. A box stays a box, so both sides at its corner follow. */
function moveCorner(placement: Placement, cornerIndex: number, target: Vec3): Placement | null {
  if (placement.volume.profile) {
    const [x, y] = transformPoint(invertTransform(placement.world), target);
    return moveProfilePoint(placement, cornerIndex, [x, y]);
  }
  return listAdjacentSides(placement, cornerIndex).reduce((reshaped, side) => {
    const minDistance = getFaceDepthRange(placement, side).min - measureFaceDepth(placement, side);
    return offsetBoxFace(
      reshaped,
      side,
      Math.max(minDistance, measureAlong(side.corners[0], target, side.normal)),
    );
  }, placement);
}

function createCornerDraft(
  context: ToolContext,
  placement: Placement,
  cornerIndex: number,
  target: Vec3,
): Draft | null {
  const reshaped = moveCorner(placement, cornerIndex, target);
  if (!reshaped) return null;
  const [nextSide, previousSide] = listAdjacentSides(reshaped, cornerIndex);
  const dimensions = [nextSide.corners[2], previousSide.corners[3]].map((neighbor, index) => ({
    ...createLengthDimension(neighbor, nextSide.corners[3], (point) => {
      const draft = createCornerDraft(context, placement, cornerIndex, point);
      return draft ? context.commit(draft) : context.reset();
    }),
    id: `side${index}`,
  }));
  const update = reshapeVolume(context.host.getSolid(), reshaped);
  return { label: 'Stretch', changes: { update }, subjectIds: [placement.volume.id], dimensions };
}

/** Drags the top corner at which side `cornerIndex` starts, within the plane of the top. */
export function dragCorner(context: ToolContext, placement: Placement, cornerIndex: number): ToolState {
  const corner = listFaces(placement)[cornerIndex].corners[3];
  const plane = { ...getFacePlane(placement, findFace(placement, 'z+') as Face), origin: corner };

  function createState(draft: Draft | null, snap: Snap | null): ToolState {
    const state: ToolState = {
      hint: 'Drag the corner to its new place.',
      draft,
      snap,
      onDrag(pointer) {
        const nextSnap = snapOnPlane(context.getScene(), pointer, plane);
        const nextDraft = nextSnap && createCornerDraft(context, placement, cornerIndex, nextSnap.point);
        return nextDraft ? createState(nextDraft, nextSnap) : state;
      },
      onRelease: () => (draft ? context.commit(draft) : context.reset()),
    };
    return state;
  }
  return createState(null, null);
}
