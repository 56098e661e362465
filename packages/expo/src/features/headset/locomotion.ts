import {
  fitTable,
  followGrips,
  placeAtTable,
  teleportTo,
  turnAboutHead,
  type RoomPlacement,
  type Table,
} from '@basswood/core/headset';
import type { OptionSolid } from '@basswood/core/kernel';
import {
  createTransform,
  normalizeVector,
  toRadians,
  transformDirection,
  type Vec3,
} from '@basswood/core/math';
import { findWalkStart, isWalkable } from '@basswood/core/walk';
import type { EditorSession, PickResult } from '~/features/editor/session/types';
import { isPressed, wasJustPressed, type Hand, type TrackedPose, type Tracking } from './tracking';

const STICK_THRESHOLD = 0.7;
const SNAP_TURN_ANGLE = toRadians(30);

/** Moves the room through the scene, only ever in direct response to a hand. */
export interface Locomotion {
  getPlacement(): RoomPlacement;
  getTable(): Table;
  toggleFullSize(): void;
  teleport(scenePoint: Vec3): void;
  update(tracking: Tracking): void;
}

export function isAimingTeleport(hand: Pick<Hand, 'stick'> | null): boolean {
  return hand !== null && hand.stick[1] > STICK_THRESHOLD;
}

/** Returns the picked point if it is on a floor or on the ground. */
export function findTeleportTarget({ solidHit, referenceHit, point }: PickResult): Vec3 | null {
  const hit = solidHit ?? referenceHit;
  return !hit || isWalkable(hit.normal) ? point : null;
}

function getTurnDirection({ stick }: Pick<Hand, 'stick'>): number {
  return Math.abs(stick[0]) > STICK_THRESHOLD ? -Math.sign(stick[0]) : 0;
}

export function createLocomotion({ solids, store }: EditorSession, initialHead: TrackedPose): Locomotion {
  const getSolid = (): OptionSolid => solids.getSolid(store.getState().optionId);
  let head = initialHead;
  let table = fitTable(getSolid().getBounds());
  let placement = placeAtTable(table, head.position, head.forward);

  function teleport(scenePoint: Vec3): void {
    placement = teleportTo(placement, head.position, scenePoint);
  }

  function toggleFullSize(): void {
    if (placement.scale === 1) {
      table = fitTable(getSolid().getBounds());
      placement = placeAtTable(table, head.position, head.forward);
    } else {
      const [x, y] = transformDirection(createTransform(placement.origin, placement.angle), head.forward);
      teleport(findWalkStart(getSolid(), null, normalizeVector([x, y, 0])));
    }
  }

  function update(tracking: Tracking): void {
    head = tracking.head;
    const grippingHands = tracking.hands.filter(
      (hand) => isPressed(hand, 'grip') && isPressed(hand.previous, 'grip'),
    );
    const previousGrips = grippingHands.map((hand) => (hand.previous ?? hand).position);
    placement = followGrips(
      placement,
      previousGrips,
      grippingHands.map((hand) => hand.position),
    );

    for (const hand of tracking.hands) {
      if (wasJustPressed(hand, 'primary')) toggleFullSize();
      const turnDirection = getTurnDirection(hand);
      if (turnDirection !== 0 && getTurnDirection(hand.previous ?? hand) === 0) {
        placement = turnAboutHead(placement, head.position, turnDirection * SNAP_TURN_ANGLE);
      }
    }
  }

  return { getPlacement: () => placement, getTable: () => table, toggleFullSize, teleport, update };
}
