import { alignToFace, isPointInRegion, type Room } from '@basswood/core/section';
import { useCanEdit, useEditorState, useSession, useTapHandler } from '~/features/editor/session/hooks';
import type { EditorSession, PickResult } from '~/features/editor/session/types';
import { getToolController } from '~/features/tools/tool-controller';
import { showToast } from '~/lib/toast';
import { useStore } from 'zustand';
import { useSectionState } from './hooks';
import { getMeasurementStore } from './measurements';
import { updateSection } from './section-actions';
import { getSectionStore, selectSetting } from './section-store';

const MIN_FLOOR_NORMAL_Z = 0.9;

/** Returns the room whose floor was tapped. Walls and furniture are left to be selected. */
function findTappedRoom(session: EditorSession, { optionId, point, solidHit }: PickResult): Room | undefined {
  const isComponent = solidHit && session.getDocument().volumes.get(solidHit.volumeId)?.kind === 'component';
  const isFloor =
    !solidHit || (solidHit.face !== null && solidHit.normal[2] > MIN_FLOOR_NORMAL_Z && !isComponent);
  if (!point || !isFloor) return undefined;
  const [x, y] = point;
  const rooms = getMeasurementStore(session).getState().byOptionId.get(optionId)?.rooms;
  return rooms?.find((room) => isPointInRegion([x, y], room));
}

/** While the Section panel is open, a tap aligns the plane to a wall or names a room. */
export function useSectionTaps(isAligning: boolean, onAligned: () => void): void {
  const session = useSession();
  const canEdit = useCanEdit();
  const isIdle = useEditorState(
    ({ tool, selection, clipPlane, isWalking }) =>
      clipPlane !== null && tool === null && selection.length === 0 && !isWalking,
  );
  const isPlan = useSectionState((state) => selectSetting(state).axis === 'z');
  const isStraightOn = useSectionState((state) => state.isStraightOn);
  const hasRooms = useStore(getMeasurementStore(session), ({ byOptionId }) =>
    [...byOptionId.values()].some(({ rooms }) => rooms.length > 0),
  );
  const canNameRooms = canEdit && isPlan && hasRooms;

  function alignPlane({ solidHit, referenceHit }: PickResult): void {
    const hit = solidHit ?? referenceHit;
    const placement = hit && solidHit?.face !== null ? alignToFace(hit.point, hit.normal) : null;
    if (!placement) return showToast('Tap the side of a wall.');
    updateSection(session, placement);
    onAligned();
  }

  function nameRoomOrSelect(pick: PickResult): void {
    const room = canNameRooms ? findTappedRoom(session, pick) : undefined;
    if (room) getSectionStore(session).setState({ roomBeingNamed: { optionId: pick.optionId, room } });
    else if (!session.store.getState().comparison) {
      getToolController(session).handleTap({
        ray: pick.ray,
        radiusAtOrigin: 0,
        radiusPerMetre: 0,
        isSnapSuspended: false,
        isAdditive: false,
      });
    }
  }

  const hints = [
    !isStraightOn && 'Drag the amber handle to move the cut.',
    canNameRooms && 'Tap a room to name it.',
  ];
  const hint = hints.filter(Boolean).join(' ');
  const idleHandler = isIdle && hint ? { hint, onTap: nameRoomOrSelect } : null;
  useTapHandler(isAligning ? { hint: 'Tap a wall to cut parallel to it.', onTap: alignPlane } : idleHandler);
}
