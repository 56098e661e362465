import { collectIds, type Contact } from '../../glue';
import { addVectors, dotVectors, getOrigin, subtractVectors, type Vec3 } from '../../math';
import { intersectWorkPlane, measureExtent } from '../../shapes';
import { findOpeningSite, placeOpening, snapOpening } from '../component/opening-placement';
import type { ToolContext, ToolState } from '../state';
import type { ToolPointer } from '../types';
import { createMoveDraft, finishMove, type Move } from './move-draft';
import { getSlidePlane } from './slide-drag';

/** How far past the end of its wall, in metres, the pointer goes before a door or window leaves it. */
const WALL_END_MARGIN = 0.3;

function isBesideFace({ face, plane }: Contact, point: Vec3): boolean {
  const { min, max } = measureExtent(face.corners, plane.xAxis);
  const position = dotVectors(point, plane.xAxis);
  return position > min - WALL_END_MARGIN && position < max + WALL_END_MARGIN;
}

/** Slides a door or window along its wall, or carries it to another wall. */
export function dragOpening(
  context: ToolContext,
  start: Move,
  contact: Contact,
  press: ToolPointer,
): ToolState {
  const [[opening]] = start.groups;
  const origin = getOrigin(opening.world);
  const plane = getSlidePlane(context.getScene(), opening, start.anchor, press.ray);
  const excludeIds = start.copyCount > 0 ? undefined : collectIds([opening]);

  function carryToOtherWall(pointer: ToolPointer): ToolState | null {
    const site = start.copyCount === 0 ? findOpeningSite(context.getScene(), pointer, opening.volume) : null;
    if (!site || site.contact.face === contact.face) return null;
    const { placement, snap } = placeOpening(context.getScene(), pointer, opening, site);
    const draft = {
      label: 'Move',
      changes: { update: [placement] },
      subjectIds: [opening.volume.id],
      litFace: site.contact.face.corners,
    };
    return createState({ draft, snap, onRelease: () => context.commit(draft) });
  }

  function slideTo(point: Vec3, pointer: ToolPointer): ToolState {
    const rawOrigin = addVectors(origin, subtractVectors(point, start.anchor));
    // A door keeps its threshold where it is.
    if (opening.volume.componentType === 'door') rawOrigin[2] = origin[2];
    const snapped = snapOpening(context.getScene(), pointer, {
      contact,
      volume: opening.volume,
      rawOrigin,
      restOrigin: origin,
      excludeIds,
    });
    const move = { ...start, offset: subtractVectors(snapped.origin, origin) };
    return createState({
      draft: createMoveDraft(context, move),
      snap: snapped.snap,
      onRelease: () => finishMove(context, move),
    });
  }

  function createState(fields: Partial<ToolState>): ToolState {
    const state: ToolState = {
      hint: 'Slide it along the wall, or type a distance.',
      ...fields,
      onDrag(pointer) {
        const point = intersectWorkPlane(pointer.ray, plane);
        const carried = point && isBesideFace(contact, point) ? null : carryToOtherWall(pointer);
        return carried ?? (point ? slideTo(point, pointer) : state);
      },
    };
    return state;
  }
  return createState({ onRelease: context.reset });
}
