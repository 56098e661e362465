import { measureDistance, subtractVectors, type Vec3 } from '../math';
import { PROBE_DISTANCE, type Segment } from '../shapes';
import { pickEdge, roundToStep, snapOnSurface, type Snap } from '../snapping';
import { DISTANCE_RANGE } from './dimensions';
import type { ToolContext, ToolState } from './state';
import type { ToolPointer } from './types';

function describeTape(segment: Segment): Pick<ToolState, 'dimensions' | 'listHandles'> {
  const value = measureDistance(...segment);
  return {
    dimensions: [
      { id: 'tape', label: 'Distance', kind: 'length', value, range: DISTANCE_RANGE, segments: [segment] },
    ],
    listHandles: () => segment.map((point, index) => ({ id: `end${index}`, kind: 'corner', point })),
  };
}

function createMeasuringState(context: ToolContext, start: Vec3, snap: Snap): ToolState {
  const follow = (pointer: ToolPointer): ToolState =>
    createMeasuringState(context, start, snapOnSurface(context.getScene(), pointer)?.snap ?? snap);
  const state: ToolState = {
    hint: 'Go to the other point.',
    ...describeTape([start, snap.point]),
    snap,
    onHover: follow,
    onPress: follow,
    onDrag: follow,
    onRelease: () =>
      measureDistance(start, snap.point) > PROBE_DISTANCE ? createTape(context, [start, snap.point]) : state,
  };
  return state;
}

/** The last measurement stays in view until the next one starts. */
function createTape(context: ToolContext, measured?: Segment): ToolState {
  const idle: ToolState = {
    isIdle: true,
    hint: 'Tap two points, or drag between them.',
    ...(measured && describeTape(measured)),
    actions: [{ id: 'done', label: 'Done', onRun: () => context.switchTool(null) }],
    onHover: (pointer) => ({ ...idle, snap: snapOnSurface(context.getScene(), pointer)?.snap }),
    onPress(pointer) {
      const snap = snapOnSurface(context.getScene(), pointer)?.snap;
      return snap ? createMeasuringState(context, snap.point, snap) : null;
    },
  };
  return idle;
}

function createGridAligner(context: ToolContext): ToolState {
  function pickLevelEdge(pointer: ToolPointer): Segment | null {
    const edge = pickEdge(context.getScene(), pointer);
    return edge && Math.hypot(edge[1][0] - edge[0][0], edge[1][1] - edge[0][1]) > PROBE_DISTANCE
      ? edge
      : null;
  }

  function alignTo([start, end]: Segment): ToolState {
    const [x, y] = subtractVectors(end, start);
    const angle = Math.atan2(y, x);
    context.host.alignGrid([start[0], start[1], 0], angle - roundToStep(angle, Math.PI / 2));
    return context.switchTool(null);
  }

  const hint = 'Tap an edge for the grid to follow.';
  const idle: ToolState = {
    isIdle: true,
    hint,
    actions: [{ id: 'cancel', label: 'Cancel', onRun: () => context.switchTool(null) }],
    onHover: (pointer) => ({ ...idle, outlines: [pickLevelEdge(pointer) ?? []] }),
    onPress(pointer) {
      const edge = pickLevelEdge(pointer);
      return edge && { hint, outlines: [edge], onRelease: () => alignTo(edge) };
    },
  };
  return idle;
}

export function createMeasureTool(context: ToolContext): ToolState {
  return context.getSettings().measureMode === 'distance' ? createTape(context) : createGridAligner(context);
}
