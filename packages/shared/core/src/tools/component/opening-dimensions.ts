import { moveGroups } from '../../editing';
import { getGlueContact } from '../../glue';
import { createTransform, dotVectors, getOrigin, offsetPoint, scaleVector, transformPoint } from '../../math';
import { hasOpening } from '../../records';
import { measureExtent, type Placement } from '../../shapes';
import { listSizeDimensions } from '../dimensions';
import type { DimensionInput, ToolContext } from '../state';

/** Returns the sizes of a volume and, for a door or window, its distance from the nearer end of its wall. */
export function listVolumeDimensions(context: ToolContext, placement: Placement): DimensionInput[] {
  const { volume, world } = placement;
  const sizes = listSizeDimensions(context, placement);
  const contact = hasOpening(volume) && !volume.locked && getGlueContact(context.host.getSolid(), placement);
  if (!contact) return sizes;

  const { xAxis } = contact.plane;
  const origin = getOrigin(world);
  const wall = measureExtent(contact.face.corners, xAxis);
  const freeLength = Math.max(0, wall.max - wall.min - volume.dims.x);
  const leftGap = dotVectors(origin, xAxis) - wall.min;
  const isNearerLeft = leftGap <= freeLength / 2;
  const gap = isNearerLeft ? leftGap : freeLength - leftGap;
  const inward = scaleVector(xAxis, isNearerLeft ? 1 : -1);
  const jamb = transformPoint(world, [isNearerLeft ? 0 : volume.dims.x, 0, 0]);
  const position: DimensionInput = {
    id: 'position',
    label: 'From the corner',
    kind: 'length',
    value: gap,
    range: { min: 0, max: freeLength },
    segments: [[jamb, offsetPoint(jamb, inward, -gap)]],
    onEnter(value) {
      const [update] = moveGroups(
        context.host.getSolid(),
        [[placement]],
        createTransform(scaleVector(inward, value - gap)),
      );
      return context.commit({
        label: 'Move',
        changes: { update },
        dimensions: listVolumeDimensions(context, update[0]),
      });
    },
  };
  return [...sizes, position];
}
