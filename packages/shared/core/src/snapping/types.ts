import type { OptionSolid } from '../kernel';
import type { Plane, Ray, Vec3 } from '../math';
import type { SketchStroke, Units } from '../records';
import type { Segment } from '../shapes';
import type { Grid, ReferenceHit } from '../tools/types';
import { METRES_PER_UNIT } from '../units';

/** Everything that a pointer can pick or snap to. */
export interface SnapScene {
  solid: OptionSolid;
  clip: Plane | null;
  grid: Grid;
  /** In metres. Caps the pick radius for angles, alignments and sliding volumes. */
  maxSnapRadius?: number;
  units: Units;
  listStrokes(): SketchStroke[];
  castReferenceRay(ray: Ray): ReferenceHit | null;
}

const SNAP_LABELS = {
  corner: 'Corner',
  midpoint: 'Midpoint',
  edge: 'On edge',
  face: 'On face',
  alignment: 'Aligned',
  angle: 'Square',
  grid: 'Grid',
  through: 'Right through',
  floor: 'Whole floors',
  sill: 'Sill height',
  wallEnd: 'Wall end',
  loop: 'Close the loop',
  none: '',
};

export type SnapKind = keyof typeof SNAP_LABELS;

export interface Snap {
  kind: SnapKind;
  label: string;
  point: Vec3;
  /** Lines to what `point` was inferred from. */
  guides: Segment[];
}

export function createSnap(kind: SnapKind, point: Vec3, guides: Segment[] = []): Snap {
  return { kind, label: SNAP_LABELS[kind], point, guides };
}

/** How near the pointer must be for each snap, in pick radii. A weaker snap has a shorter reach. */
export const SNAP_REACH = {
  corner: 1,
  midpoint: 0.7,
  edge: 0.6,
  axis: 0.7,
  alignment: 0.5,
  angle: 0.25,
} as const;

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

const FINE_GRID_STEPS: Record<Units, number> = { m: 0.1, ft: 3 * METRES_PER_UNIT.in };
const FINE_SNAP_RADIUS = 0.2;

/** The grid and the reach that suit the zoom are too coarse for a door, a chair, a wall or a traced line. */
export function refineGrid(scene: SnapScene): SnapScene {
  const step = Math.min(scene.grid.step, FINE_GRID_STEPS[scene.units]);
  return { ...scene, grid: { ...scene.grid, step }, maxSnapRadius: FINE_SNAP_RADIUS };
}

export function limitSnapRadius({ maxSnapRadius = Infinity }: SnapScene, pickRadius: number): number {
  return Math.min(pickRadius, maxSnapRadius);
}

/** True when the pointer has caught on nothing in the model. */
export function isFreeSnap({ kind }: Snap): boolean {
  return kind === 'grid' || kind === 'face' || kind === 'none';
}
