import { COLORS } from '@basswood/config/tokens';
import { findPaletteButton, type PaletteButtonId } from '@basswood/core/headset';
import { getAxis, getOrigin, measureDistance, scaleVector, type Ray, type Vec3 } from '@basswood/core/math';
import type { ToolPointer } from '@basswood/core/tools';
import { Raycaster, Vector3, type Intersection } from 'three';
import type { EditorSession } from '~/features/editor/session/types';
import { getToolController } from '~/features/tools/tool-controller';
import { createPalette } from '~/three/headset/palette';
import type { RoomRig } from '~/three/headset/room-rig';
import { findTeleportTarget, isAimingTeleport, type Locomotion } from './locomotion';
import { createPaletteButton, createPaletteContent } from './palette-buttons';
import { isPressed, wasJustPressed, type Hand } from './tracking';

/** About 1°, which allows for the tremor of an outstretched hand. */
const PICK_RADIUS_PER_METRE = 0.018;
/** In real metres. */
const IDLE_BEAM_LENGTH = 0.5;

function createToolPointer(ray: Ray): ToolPointer {
  return {
    ray,
    radiusAtOrigin: 0,
    radiusPerMetre: PICK_RADIUS_PER_METRE,
    isSnapSuspended: false,
    isAdditive: false,
  };
}

/**
 * Routes the pointing hand to the palette, to a teleport or to the tools. The returned function takes the hand
 * of each frame, and returns the scene point that it points at.
 */
export function createToolHand(
  session: EditorSession,
  rig: RoomRig,
  locomotion: Locomotion,
): (hand: Hand | undefined) => Vec3 | null {
  const tools = getToolController(session);
  const palette = createPalette();
  rig.paletteHand.add(palette.object);
  let isCaptured = false;

  function intersectPalette({ origin, direction }: Ray): Intersection | undefined {
    if (isCaptured || !rig.paletteHand.visible) return undefined;
    return new Raycaster(new Vector3(...origin), new Vector3(...direction)).intersectObject(
      palette.object,
    )[0];
  }

  function pointAtPalette(hand: Hand, { uv, distance }: Intersection): PaletteButtonId | null {
    rig.showBeam(distance / locomotion.getPlacement().scale, COLORS.ink);
    const hoveredId = uv ? findPaletteButton([uv.x, 1 - uv.y]) : null;
    const button = hoveredId && createPaletteButton(session, locomotion, hoveredId);
    if (button && !button.isDisabled && wasJustPressed(hand, 'trigger')) button.onPress();
    return hoveredId;
  }

  function driveTools(hand: Hand, pointer: ToolPointer): void {
    if (wasJustPressed(hand, 'secondary')) tools.cancelGesture();
    if (wasJustPressed(hand, 'trigger')) {
      isCaptured = tools.handlePointerDown(pointer);
      if (!isCaptured) tools.handleTap(pointer);
    } else if (isCaptured && !isPressed(hand, 'trigger')) {
      isCaptured = false;
      tools.handlePointerUp(pointer);
    } else {
      tools.handlePointerMove(pointer);
    }
  }

  function pointAtScene(hand: Hand, ray: Ray): Vec3 | null {
    const pick = session.pickSurface(session.store.getState().optionId, ray);
    const teleportTarget = findTeleportTarget(pick);
    const aimColor = teleportTarget ? COLORS.gain : COLORS.void;
    const length = pick.point
      ? measureDistance(ray.origin, pick.point) / locomotion.getPlacement().scale
      : IDLE_BEAM_LENGTH;
    rig.showBeam(length, isAimingTeleport(hand) ? aimColor : COLORS.amber);

    if (isAimingTeleport(hand)) return teleportTarget;
    if (isAimingTeleport(hand.previous) && teleportTarget && !isCaptured) locomotion.teleport(teleportTarget);
    else driveTools(hand, createToolPointer(ray));
    return pick.point;
  }

  return function updateToolHand(hand) {
    let hoveredId: PaletteButtonId | null = null;
    let cursor: Vec3 | null = null;
    if (hand) {
      const transform = rig.toSceneTransform(hand.matrix);
      const ray = { origin: getOrigin(transform), direction: scaleVector(getAxis(transform, 2), -1) };
      const paletteHit = intersectPalette(ray);
      if (paletteHit) hoveredId = pointAtPalette(hand, paletteHit);
      else cursor = pointAtScene(hand, ray);
    } else if (isCaptured) {
      isCaptured = false;
      tools.cancelPointer();
    }
    palette.show(createPaletteContent(session, locomotion, hoveredId));
    return cursor;
  };
}
