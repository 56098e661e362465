import { reshapeVolume } from '../../editing';
import { getGlueContact } from '../../glue';
import {
  createFrame,
  crossVectors,
  measureDistance,
  normalizeVector,
  offsetPoint,
  subtractVectors,
  type Vec3,
} from '../../math';
import { getMidpoint, UP, type Placement } from '../../shapes';
import { createLevelSurface } from '../../snapping';
import { settleDrawnVolume } from '../box/box-draft';
import { getLitFace } from '../gestures/start-point';
import { createPlacement } from '../new-volume';
import type { WallAlignment } from '../settings';
import type { Draft, ToolContext } from '../state';
import { joinWalls, trimToFace, type WallEnd } from './wall-joints';

/** How far across a wall's thickness the drawn line runs, from its right-hand side. */
export const LINE_FRACTIONS: Record<WallAlignment, number> = { left: 0, center: 0.5, right: 1 };

/** A point of the drawn line, and the end of another wall that is there. */
export interface WallNode {
  point: Vec3;
  joint: WallEnd | null;
}

export interface WallLine {
  id: string;
  start: WallNode;
  end: WallNode;
}

export interface WallDraft extends Draft {
  /** The wall stops at another wall, so the chain cannot go on. */
  isBlocked: boolean;
}

function createPlainWall(context: ToolContext, { id, start, end }: WallLine): Placement {
  const { wallThickness, wallHeight, wallAlignment } = context.getSettings();
  const xAxis = normalizeVector(subtractVectors([end.point[0], end.point[1], start.point[2]], start.point));
  const yAxis = crossVectors(UP, xAxis);
  const origin = offsetPoint(start.point, yAxis, -LINE_FRACTIONS[wallAlignment] * wallThickness);
  const dims = { x: measureDistance(start.point, end.point), y: wallThickness, z: wallHeight };
  return createPlacement(context.host, createFrame(origin, xAxis, yAxis, UP), { id, kind: 'wall', dims });
}

export function createWallDraft(context: ToolContext, line: WallLine): WallDraft {
  const scene = context.getScene();
  const { solid } = scene;
  let wall = createPlainWall(context, line);
  let update: Placement[] = [];
  let isBlocked = false;
  for (const name of ['start', 'end'] as const) {
    const { point, joint } = line[name];
    const other = joint && solid.getPlacedVolume(joint.wallId);
    const joined = other && joinWalls(wall, name, other, joint.name);
    const trimmed = other ? null : trimToFace(solid, wall, name, point);
    wall = joined?.[0] ?? trimmed ?? wall;
    if (joined && !other.volume.locked) update = update.concat(reshapeVolume(solid, joined[1]));
    isBlocked = Boolean(other ?? trimmed);
  }
  const { contact } = createLevelSurface(scene, getMidpoint([line.start.point, line.end.point]));
  const settled = settleDrawnVolume(solid, wall, line.start.point, contact);
  return {
    label: 'Wall',
    subjectIds: [],
    changes: { create: [settled], update },
    litFace: getLitFace(getGlueContact(solid, settled)),
    isBlocked,
  };
}
