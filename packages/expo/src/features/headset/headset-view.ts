import { Vector2, type Object3D } from 'three';
import { advanceFrameContent } from '~/features/editor/session/frame-content';
import { flushFrameThrottles } from '~/features/editor/session/frame-throttle';
import type { EditorSession } from '~/features/editor/session/types';
import { subscribeToSnaps } from '~/features/tools/attach-tools';
import { getToolController } from '~/features/tools/tool-controller';
import { subscribeToToasts } from '~/lib/toast';
import { disposeObject } from '~/three/dispose-object';
import { createRoomRig } from '~/three/headset/room-rig';
import type { Stage } from '~/three/stage';
import { createAnnotations } from './annotations';
import { followHead } from './follow-head';
import { createLocomotion, isAimingTeleport } from './locomotion';
import { createToolHand } from './tool-hand';
import { wasJustPressed, type Hand, type Tracking } from './tracking';

/** Under half of a 90 Hz frame. A larger evaluation continues in the next frames. */
const EVALUATION_BUDGET_MS = 4;
const HAPTIC_TICK = { intensity: 0.35, durationMs: 15 };

export interface HeadsetView {
  drawFrame(tracking: Tracking): void;
  dispose(): void;
}

function poseController(controller: Object3D, hand: Hand | undefined): void {
  controller.visible = hand !== undefined;
  if (hand) controller.matrix.copy(hand.matrix);
}

/** Adds the room, hands and palette to the editor's own stage, and drives the editor from the controllers. */
export function createHeadsetView(
  session: EditorSession,
  stage: Stage,
  initialTracking: Tracking,
): HeadsetView {
  const { camera, client } = session;
  const tools = getToolController(session);
  const flatPose = camera.getFinalPose();
  const rig = createRoomRig();
  const locomotion = createLocomotion(session, initialTracking.head);
  const updateToolHand = createToolHand(session, rig, locomotion);
  const annotations = createAnnotations(session, rig);
  let toolHandedness: XRHandedness = 'right';
  let toolHand: Hand | undefined;
  const unsubscribers = [subscribeToToasts(annotations.showToast), subscribeToSnaps(tools, playHapticTick)];
  stage.scene.add(rig.root);

  function playHapticTick(): void {
    void toolHand?.source.gamepad?.hapticActuators?.[0]?.pulse(HAPTIC_TICK.intensity, HAPTIC_TICK.durationMs);
  }

  /** The hand whose trigger was pulled last points, and the other holds the palette. */
  function assignHands(hands: Hand[]): void {
    toolHandedness =
      hands.find((hand) => wasJustPressed(hand, 'trigger'))?.source.handedness ?? toolHandedness;
    toolHand = hands.find((hand) => hand.source.handedness === toolHandedness);
    poseController(rig.toolHand, toolHand);
    poseController(
      rig.paletteHand,
      hands.find((hand) => hand !== toolHand),
    );
  }

  function drawFrame(tracking: Tracking): void {
    assignHands(tracking.hands);
    locomotion.update(tracking);
    const placement = locomotion.getPlacement();
    rig.place(placement, locomotion.getTable());

    const head = rig.toSceneTransform(tracking.head.matrix);
    const hands = tracking.hands.slice(0, 2).map((hand) => rig.toSceneTransform(hand.matrix));
    followHead(camera, head, placement.scale);
    const cursor = updateToolHand(toolHand);
    annotations.update(tracking.head.matrix, cursor, isAimingTeleport(toolHand ?? null));
    client.updatePresence({ cursor, headset: { head, hands, scale: placement.scale } });

    flushFrameThrottles();
    const { width, height } = stage.renderer.getSize(new Vector2());
    const { content } = advanceFrameContent(session, 'single', EVALUATION_BUDGET_MS);
    stage.renderFrame({ ...content, width: width / 2, height, pose: camera.getPose(), camera: rig.camera });
  }

  function dispose(): void {
    for (const unsubscribe of unsubscribers) unsubscribe();
    tools.cancelPointer();
    client.updatePresence({ headset: null, cursor: null });
    disposeObject(rig.root.removeFromParent());
    camera.setPose(flatPose);
  }

  return { drawFrame, dispose };
}
