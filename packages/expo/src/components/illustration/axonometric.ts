type Point = readonly [x: number, y: number, z: number];
type Interval = readonly [min: number, max: number];

export interface Box {
  x: Interval;
  y: Interval;
  z: Interval;
}

/** A visible face, as SVG path data. The view is from the south-east. */
export interface Face {
  direction: 'up' | 'south' | 'east';
  outline: string;
  floorLines: string;
}

const AZIMUTH = 0.5;
const ELEVATION = 0.56;
const FLOOR_HEIGHT = 3;
/** The ground offset of the shadow of a point at height 1. */
const SHADOW_SLOPE = { x: 0.8, y: 0.3 };

export function projectPoint([x, y, z]: Point): [x: number, y: number] {
  const depth = y * Math.cos(AZIMUTH) - x * Math.sin(AZIMUTH);
  return [
    x * Math.cos(AZIMUTH) + y * Math.sin(AZIMUTH),
    -depth * Math.sin(ELEVATION) - z * Math.cos(ELEVATION),
  ];
}

export function traceLine(points: Point[]): string {
  return `M${points.map((point) => projectPoint(point).map((value) => value.toFixed(2))).join('L')}`;
}

function tracePolygon(points: Point[]): string {
  return `${traceLine(points)}Z`;
}

function listFloorLevels([bottom, top]: Interval): number[] {
  const levelCount = Math.ceil((top - bottom) / FLOOR_HEIGHT) - 1;
  return Array.from({ length: levelCount }, (_, index) => bottom + (index + 1) * FLOOR_HEIGHT);
}

/** `opening` is cut from the bottom edge of the face. */
export function createSouthFace({ x: [west, east], y: [y], z: [bottom, top] }: Box, opening?: Box): Face {
  const [left, right] = opening?.x ?? [west, west];
  const lintel = opening?.z[1] ?? bottom;
  const traceSpan = (from: number, to: number, z: number): string =>
    traceLine([
      [from, y, z],
      [to, y, z],
    ]);
  return {
    direction: 'south',
    outline: tracePolygon([
      [west, y, bottom],
      [left, y, bottom],
      [left, y, lintel],
      [right, y, lintel],
      [right, y, bottom],
      [east, y, bottom],
      [east, y, top],
      [west, y, top],
    ]),
    floorLines: listFloorLevels([bottom, top])
      .map((z) =>
        z < lintel ? traceSpan(west, left, z) + traceSpan(right, east, z) : traceSpan(west, east, z),
      )
      .join(''),
  };
}

export function createEastFace({ x: [, x], y: [south, north], z: [bottom, top] }: Box): Face {
  return {
    direction: 'east',
    outline: tracePolygon([
      [x, south, bottom],
      [x, north, bottom],
      [x, north, top],
      [x, south, top],
    ]),
    floorLines: listFloorLevels([bottom, top])
      .map((z) =>
        traceLine([
          [x, south, z],
          [x, north, z],
        ]),
      )
      .join(''),
  };
}

function traceTop({ x: [west, east], y: [south, north], z: [, z] }: Box): string {
  return tracePolygon([
    [west, south, z],
    [east, south, z],
    [east, north, z],
    [west, north, z],
  ]);
}

export function createTopFace(box: Box, hole?: Box): Face {
  return { direction: 'up', outline: traceTop(box) + (hole ? traceTop(hole) : ''), floorLines: '' };
}

export function createBoxFaces(box: Box): Face[] {
  return [createSouthFace(box), createEastFace(box), createTopFace(box)];
}

export function traceShadow({ x: [west, east], y: [south, north], z: [, top] }: Box): string {
  const offsetX = top * SHADOW_SLOPE.x;
  const offsetY = top * SHADOW_SLOPE.y;
  return tracePolygon([
    [west, south, 0],
    [east, south, 0],
    [east + offsetX, south + offsetY, 0],
    [east + offsetX, north + offsetY, 0],
    [west + offsetX, north + offsetY, 0],
    [west, north, 0],
  ]);
}
