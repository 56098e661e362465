import { getHitContact, type Contact } from '../../glue';
import type { Vec3 } from '../../math';
import { hasOpening } from '../../records';
import { pickVolume } from '../../snapping';
import { awaitDistance, dragDistance, type DistanceGesture } from '../gestures/distance';
import { findLockError } from '../selection';
import type { ToolContext, ToolState } from '../state';
import { createFaceGesture } from '../stretch/face-gesture';
import type { ToolPointer } from '../types';
import { createLoopGesture } from './loop-gesture';
import { pickSketchLoop } from './sketch-loops';

function pickFace(context: ToolContext, pointer: ToolPointer): (Contact & { point: Vec3 }) | null {
  const scene = context.getScene();
  const hit = pickVolume(scene, pointer);
  const contact = hit && getHitContact(scene.solid, hit);
  if (!contact || (hasOpening(contact.host.volume) && contact.face.id.startsWith('y'))) return null;
  return { ...contact, point: hit.point };
}

function createGesture(context: ToolContext, pointer: ToolPointer): DistanceGesture | null {
  const loop = pickSketchLoop(context.getScene(), pointer.ray);
  if (loop) return createLoopGesture(context, loop);
  const target = pickFace(context, pointer);
  if (!target) return null;
  const lockError = findLockError([target.host]);
  if (lockError) context.host.reportRefusal(lockError);
  return lockError ? null : createFaceGesture(context, target.host, target.face, target.point, 'Push-Pull');
}

export function createPushPullTool(context: ToolContext): ToolState {
  const idle: ToolState = {
    isIdle: true,
    hint: 'Drag a face, or a closed sketch loop.',
    onHover(pointer) {
      const loop = pickSketchLoop(context.getScene(), pointer.ray);
      return { ...idle, litFace: loop?.stroke.points ?? pickFace(context, pointer)?.face.corners };
    },
    onPress(pointer) {
      const gesture = createGesture(context, pointer);
      // A release without a drag keeps hold of the face, so that a distance can be typed.
      return (
        gesture && {
          ...dragDistance(context, gesture, pointer),
          onRelease: () => awaitDistance(context, gesture),
        }
      );
    },
  };
  return idle;
}
