import { COLORS } from '@basswood/config/tokens';
import type { DisplayChunk, Finish, OptionSolid, PlacedVolume } from '@basswood/core/kernel';
import { DEFAULT_FLOOR_HEIGHT, getFinishColor, type ProgramType, type Volume } from '@basswood/core/records';
import { BufferAttribute, type BufferGeometry } from 'three';
import type { Frame } from '../types';

export interface Palette {
  programTypes: readonly ProgramType[];
  /** Replaces the colors of the design while an overlay is shown. */
  overrideColor: string | null;
}

export function getPalette({ document, state }: Frame): Palette {
  const { programTypes } = document.scene;
  if (state.comparison?.mode === 'changes') return { programTypes, overrideColor: COLORS.wood };
  return { programTypes, overrideColor: state.isSunHoursVisible ? COLORS.card : null };
}

export function getSurfaceColor(volume: Volume, finish: Finish, palette: Palette): string {
  const keepsOwnColor = finish === 'glass' || volume.kind === 'context';
  if (palette.overrideColor && !keepsOwnColor) return palette.overrideColor;
  return getFinishColor(volume, finish, palette.programTypes);
}

/** Returns `#RRGGBB` as the little-endian word whose bytes are red, green and blue. */
function packColor(hexColor: string): number {
  const rgb = parseInt(hexColor.slice(1), 16);
  return (rgb >> 16) | (rgb & 0xff00) | ((rgb & 0xff) << 16);
}

function writeFloorLevels(
  floorLevels: Float32Array,
  { volume, bounds }: PlacedVolume,
  start: number,
  end: number,
): void {
  if (volume.programType === null || volume.kind === 'slab') return;
  for (let vertex = start; vertex < end; vertex++) {
    floorLevels[vertex * 2] = bounds.min[2];
    floorLevels[vertex * 2 + 1] = volume.floorHeight ?? DEFAULT_FLOOR_HEIGHT;
  }
}

/** Sets each vertex's color, and the base height and spacing of its floor lines. */
export function setChunkStyle(
  geometry: BufferGeometry,
  chunk: DisplayChunk,
  solid: OptionSolid,
  palette: Palette,
): void {
  const vertexCount = chunk.positions.length / 3;
  const colors = new Uint32Array(vertexCount);
  const floorLevels = new Float32Array(vertexCount * 2);
  let start = 0;
  for (const surface of chunk.surfaces) {
    const end = start + surface.vertexCount;
    const body = solid.getPlacedVolume(surface.bodyId);
    if (body) {
      colors.fill(packColor(getSurfaceColor(body.volume, surface.finish, palette)), start, end);
      writeFloorLevels(floorLevels, body, start, end);
    }
    start = end;
  }
  geometry.setAttribute('surfaceColor', new BufferAttribute(new Uint8Array(colors.buffer), 4, true));
  geometry.setAttribute('floorLevels', new BufferAttribute(floorLevels, 2));
}
