import { COLORS } from '@basswood/config/tokens';
import type { Vec3 } from '@basswood/core/math';
import { isFreeSnap } from '@basswood/core/snapping';
import type { ToolFeedback } from '@basswood/core/tools';
import { Vector3, type Matrix4 } from 'three';
import type { EditorSession } from '~/features/editor/session/types';
import { getOfflineMessage } from '~/features/presence/offline-message';
import { listPeers } from '~/features/presence/peers';
import { getToolController } from '~/features/tools/tool-controller';
import type { Toast } from '~/lib/toast';
import { createLabel, type Label } from '~/three/headset/label';
import type { RoomRig } from '~/three/headset/room-rig';
import { createPointMarks } from '~/three/point-marks';

/** In real metres, in the head's frame. */
const TOAST_POSITION = new Vector3(0, -0.45, -1);
const BANNER_POSITION = new Vector3(0, 0.3, -1);
const CURSOR_DIAMETER = 12;

export interface Annotations {
  showToast(toast: Toast): void;
  update(headMatrix: Matrix4, cursor: Vec3 | null, isTeleporting: boolean): void;
}

function describeFeedback({ dimensions, snap, isBusy }: ToolFeedback): string {
  const parts = isBusy ? dimensions.map(({ label, text }) => `${label} ${text}`) : [];
  if (snap && !isFreeSnap(snap)) parts.push(snap.label);
  return parts.join(' · ');
}

/** Shows in 3D what the flat editor shows as views: dimensions, cursors, toasts and the offline banner. */
export function createAnnotations(session: EditorSession, rig: RoomRig): Annotations {
  function addLabel(maxLineCount: number): Label {
    const label = createLabel(maxLineCount);
    rig.room.add(label.object);
    return label;
  }

  const [cursorLabel, bannerLabel, toastLabel] = [addLabel(2), addLabel(2), addLabel(5)];
  const peerLabels: Label[] = [];
  const cursorMarks = createPointMarks({ color: COLORS.card, diameter: CURSOR_DIAMETER, depthTest: false });
  rig.root.add(cursorMarks.object);
  let toast = { message: '', endTime: 0 };

  function update(headMatrix: Matrix4, cursor: Vec3 | null, isTeleporting: boolean): void {
    const eye = new Vector3().setFromMatrixPosition(headMatrix);
    const toastText = performance.now() < toast.endTime ? toast.message : '';
    toastLabel.show(toastText, COLORS.ink, TOAST_POSITION.clone().applyMatrix4(headMatrix), eye);
    const bannerText = getOfflineMessage(session.client.getStatus()) ?? '';
    bannerLabel.show(bannerText, COLORS.ink, BANNER_POSITION.clone().applyMatrix4(headMatrix), eye);
    const cursorText = isTeleporting
      ? 'Release to go here'
      : describeFeedback(getToolController(session).getFeedback());
    cursorLabel.object.visible = false;
    if (cursor) cursorLabel.show(cursorText, COLORS.ink, rig.toTrackedPoint(cursor), eye);

    const peerCursors = listPeers(session).flatMap((peer) =>
      peer.cursor && peer.optionId === session.store.getState().optionId
        ? { ...peer, point: peer.cursor }
        : [],
    );
    for (const label of peerLabels) label.object.visible = false;
    peerCursors.forEach(({ displayName, color, point }, index) => {
      peerLabels[index] ??= addLabel(1);
      peerLabels[index].show(displayName, color, rig.toTrackedPoint(point), eye);
    });
    cursorMarks.setPoints([...peerCursors.map(({ point }) => point), ...(cursor ? [cursor] : [])]);
  }

  return {
    update,
    showToast({ message, durationMs }) {
      toast = { message, endTime: performance.now() + durationMs };
    },
  };
}
