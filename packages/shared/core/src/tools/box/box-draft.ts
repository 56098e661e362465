import { getGlueContact, glueAutomatically, isCut, nestCut, nestDrawnVolume, type Contact } from '../../glue';
import type { OptionSolid } from '../../kernel';
import {
  createFrame,
  crossVectors,
  dotVectors,
  offsetPoint,
  transformDirection,
  type Vec3,
} from '../../math';
import { getVolumeLabel, type Volume } from '../../records';
import { AXIS_NAMES, getPlaneFrame, isHorizontal, isParallel, UP, type Placement } from '../../shapes';
import { clampSignedSize, getSign, listParallelEdges, SIZE_RANGE } from '../dimensions';
import type { Footprint } from '../gestures/footprint';
import { getLitFace } from '../gestures/start-point';
import { createPlacement } from '../new-volume';
import type { DimensionInput, Draft, ToolContext } from '../state';

export type BoxFields = Pick<Volume, 'id' | 'kind' | 'csgOp'>;

/** Applies the nesting and glue rules to a volume that was drawn from `start` on `contact`. */
export function settleDrawnVolume(
  solid: OptionSolid,
  placement: Placement,
  start: Vec3,
  contact: Contact | null,
): Placement {
  const nested = isCut(placement.volume)
    ? nestCut(solid, placement)
    : nestDrawnVolume(solid, placement, start, contact);
  return glueAutomatically(solid, nested, contact);
}

/** A box drawn on a wall or a ceiling still stands upright, so that its height and floors mean what they say. */
function createBox(context: ToolContext, fields: BoxFields, { plane }: Footprint, size: Vec3): Placement {
  const zAxis = isHorizontal(plane.normal) || isParallel(plane.normal, UP) ? UP : plane.normal;
  const axes = [plane.xAxis, crossVectors(zAxis, plane.xAxis), zAxis];
  const diagonal = transformDirection(getPlaneFrame(plane), size);
  const sides = axes.map((axis) => dotVectors(diagonal, axis));
  const origin = axes.reduce(
    (point, axis, index) => offsetPoint(point, axis, Math.min(0, sides[index])),
    plane.origin,
  );
  const [x, y, z] = sides.map(Math.abs);
  return createPlacement(context.host, createFrame(origin, axes[0], axes[1], axes[2]), {
    ...fields,
    dims: { x, y, z },
  });
}

function listSideLabels({ kind }: BoxFields, { plane }: Footprint): string[] {
  if (isHorizontal(plane.normal)) return ['Width', 'Height', 'Depth'];
  return ['Width', 'Depth', kind === 'slab' ? 'Thickness' : 'Height'];
}

/** `height` is signed, along the normal of the footprint. */
export function createBoxDraft(
  context: ToolContext,
  fields: BoxFields,
  footprint: Footprint,
  height: number,
): Draft {
  const { plane, contact } = footprint;
  const solid = context.host.getSolid();
  const size = [...footprint.size, height].map(clampSignedSize) as Vec3;
  const box = settleDrawnVolume(solid, createBox(context, fields, footprint, size), plane.origin, contact);
  const dimensions = [2, 0, 1].map((index): DimensionInput => ({
    id: AXIS_NAMES[index],
    label: listSideLabels(fields, footprint)[index],
    kind: 'length',
    value: Math.abs(size[index]),
    range: SIZE_RANGE,
    segments: listParallelEdges(getPlaneFrame(plane), { min: [0, 0, 0], max: size }, index),
    onEnter(length) {
      const [x, y, z] = size.map((side, sideIndex) => (sideIndex === index ? getSign(side) * length : side));
      return context.commit(createBoxDraft(context, fields, { ...footprint, size: [x, y] }, z));
    },
  }));
  return {
    label: getVolumeLabel(box.volume),
    changes: { create: [box] },
    subjectIds: [fields.id],
    dimensions,
    litFace: getLitFace(getGlueContact(solid, box)),
  };
}
