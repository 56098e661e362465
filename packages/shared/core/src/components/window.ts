import type { ComponentPart } from '../kernel/types';
import { LIMIT_TOLERANCE, type Dimensions } from '../records';
import { createBoxPart } from './primitives';

const FRAME_WIDTH = 0.05;
const FRAME_DEPTH = 0.08;
const GLASS_THICKNESS = 0.02;
const MAX_PANE_WIDTH = 1;

export function buildWindowParts({ x: width, y: depth, z: height }: Dimensions): ComponentPart[] {
  const front = Math.max(0, (depth - FRAME_DEPTH) / 2);
  const back = depth - front;
  const glassFront = (depth - GLASS_THICKNESS) / 2;
  const paneTop = height - FRAME_WIDTH;
  const paneCount = Math.ceil(width / MAX_PANE_WIDTH - LIMIT_TOLERANCE);
  const pitch = (width - FRAME_WIDTH) / paneCount;

  const mullions = Array.from({ length: paneCount + 1 }, (_, index) =>
    createBoxPart([index * pitch, front, FRAME_WIDTH], [index * pitch + FRAME_WIDTH, back, paneTop]),
  );
  const panes = Array.from({ length: paneCount }, (_, index) =>
    createBoxPart(
      [index * pitch + FRAME_WIDTH, glassFront, FRAME_WIDTH],
      [(index + 1) * pitch, glassFront + GLASS_THICKNESS, paneTop],
      'glass',
    ),
  );
  return [
    createBoxPart([0, front, 0], [width, back, FRAME_WIDTH]),
    createBoxPart([0, front, paneTop], [width, back, height]),
    ...mullions,
    ...panes,
  ];
}
