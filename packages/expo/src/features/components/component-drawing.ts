import { buildComponentParts, getDefaultDimensions } from '@basswood/core/components';
import type { ComponentPart, Finish } from '@basswood/core/kernel';
import {
  computeBounds,
  crossVectors,
  dotVectors,
  getAxis,
  normalizeVector,
  subtractVectors,
  type Bounds,
  type Vec3,
} from '@basswood/core/math';
import type { ComponentType, Dimensions } from '@basswood/core/records';
import { CONTACT_TOLERANCE, placeRing } from '@basswood/core/shapes';
import { projectPoint, traceLine } from '~/components/illustration/axonometric';

export interface DrawnFace {
  path: string;
  finish: Finish;
  /** The opacity of the ink that shades this face. */
  shade: number;
}

export interface ComponentDrawing {
  viewBox: string;
  /** The side of the square view box. */
  size: number;
  /** From back to front. */
  faces: DrawnFace[];
}

interface DrawnPart {
  bounds: Bounds;
  faces: DrawnFace[];
}

const AXES: Vec3[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];
const [SCREEN_RIGHT, SCREEN_DOWN] = [0, 1].map(
  (index) => AXES.map((axis) => projectPoint(axis)[index]) as Vec3,
);
const TOWARD_VIEWER = crossVectors(SCREEN_DOWN, SCREEN_RIGHT);
/** Path data has two decimals, so metres are scaled up. */
const DRAWING_SCALE = 100;
const MARGIN_RATIO = 1.08;
/** At their default sizes, the lines of these would merge in a small picture. */
const PICTURE_DIMENSIONS: Partial<Record<ComponentType, Dimensions>> = {
  stair: { x: 0.9, y: 1.3, z: 0.95 },
  column: { x: 0.5, y: 0.5, z: 2.2 },
  'column-round': { x: 0.7, y: 0.7, z: 2.2 },
};

function scalePoint([x, y, z]: Vec3): Vec3 {
  return [x * DRAWING_SCALE, y * DRAWING_SCALE, z * DRAWING_SCALE];
}

function drawPart({ transform, profile, height, finish }: ComponentPart): DrawnPart {
  const bottom = placeRing(transform, profile, 0);
  const top = placeRing(transform, profile, height);
  const sweep = getAxis(transform, 2);
  const sides = bottom.map((start, index) => {
    const next = (index + 1) % bottom.length;
    return {
      corners: [start, bottom[next], top[next], top[index]],
      normal: normalizeVector(crossVectors(subtractVectors(bottom[next], start), sweep)),
    };
  });
  const faces = [...sides, { corners: top, normal: sweep }]
    .filter(({ normal }) => dotVectors(normal, TOWARD_VIEWER) > 0)
    .map(({ corners, normal: [x, y] }) => ({
      path: `${traceLine(corners.map(scalePoint))}Z`,
      finish,
      shade: 0.19 * x * x + 0.07 * y * y,
    }));
  return { bounds: computeBounds([...bottom, ...top]) as Bounds, faces };
}

function isBehind(a: DrawnPart, b: DrawnPart): boolean {
  return TOWARD_VIEWER.some((component, axis) => {
    const [lower, higher] = component > 0 ? [a, b] : [b, a];
    return lower.bounds.max[axis] <= higher.bounds.min[axis] + CONTACT_TOLERANCE;
  });
}

/** Two parts that are each behind the other along some axis do not overlap on screen, so their order is free. */
function sortBackToFront(parts: DrawnPart[]): DrawnPart[] {
  if (parts.length === 0) return [];
  const farthest =
    parts.find((part) => !parts.some((other) => isBehind(other, part) && !isBehind(part, other))) ?? parts[0];
  return [farthest, ...sortBackToFront(parts.filter((part) => part !== farthest))];
}

/** Draws a component from the same parts that the model uses, so the picture is what gets placed. */
export function drawComponent(componentType: ComponentType): ComponentDrawing {
  const parts = buildComponentParts({
    componentType,
    dims: PICTURE_DIMENSIONS[componentType] ?? getDefaultDimensions(componentType),
  });
  const projected = parts
    .flatMap(({ transform, profile, height }) => [0, height].flatMap((z) => placeRing(transform, profile, z)))
    .map((point): Vec3 => [...projectPoint(scalePoint(point)), 0]);
  const { min, max } = computeBounds(projected) as Bounds;
  const size = MARGIN_RATIO * Math.max(max[0] - min[0], max[1] - min[1]);
  return {
    viewBox: `${(min[0] + max[0] - size) / 2} ${(min[1] + max[1] - size) / 2} ${size} ${size}`,
    size,
    faces: sortBackToFront(parts.map(drawPart)).flatMap(({ faces }) => faces),
  };
}
