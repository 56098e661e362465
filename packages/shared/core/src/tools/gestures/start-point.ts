import type { Contact } from '../../glue';
import type { Vec3 } from '../../math';
import { snapOnSurface, type SnappedSurface } from '../../snapping';
import type { ToolContext, ToolState } from '../state';
import type { ToolPointer } from '../types';

interface StartPointOptions {
  hint: string;
  /** Replaces the default, which snaps on whatever the pointer is over. */
  locate?(pointer: ToolPointer): SnappedSurface | null;
  onStart(start: SnappedSurface, pointer: ToolPointer): ToolState;
}

/** Context gives snaps but never glue, so it is not lit. */
export function getLitFace(contact: Contact | null): Vec3[] | null {
  return contact && contact.host.volume.kind !== 'context' ? contact.face.corners : null;
}

/** The idle state of a drawing tool: shows where a press would start. */
export function awaitStartPoint(context: ToolContext, options: StartPointOptions): ToolState {
  const { hint, onStart, locate = (pointer) => snapOnSurface(context.getScene(), pointer) } = options;
  const idle: ToolState = {
    isIdle: true,
    hint,
    onHover: (pointer) => ({ ...idle, snap: locate(pointer)?.snap }),
    onPress(pointer) {
      const start = locate(pointer);
      return start && onStart(start, pointer);
    },
  };
  return idle;
}
