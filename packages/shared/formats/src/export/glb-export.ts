import { getBoundsCenter, type Vec3 } from '@basswood/core/math';
import { computeCoordinateBounds, convertToYUp } from '../geometry';
import { writeGlb, type GlbMaterial, type GlbNode } from '../glb';
import { parseRgb } from '../thumbnail/raster';
import type { ExportContents } from './types';

function convertSrgbToLinear(value: number): number {
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

export function createColorMaterial(hexColor: string): GlbMaterial {
  const color = parseRgb(hexColor).map((channel) => convertSrgbToLinear(channel / 255)) as Vec3;
  return { name: hexColor, color, opacity: 1, alphaMode: 'OPAQUE' };
}

/** Returns a node whose pivot is the center of `coordinates`. Without `indices` it is a line strip. */
export function createGlbNode(
  name: string,
  material: GlbMaterial,
  coordinates: ArrayLike<number>,
  indices?: Uint32Array,
): GlbNode {
  const translation = getBoundsCenter(computeCoordinateBounds(coordinates));
  const positions = new Float32Array(coordinates.length).map(
    (_, index) => coordinates[index] - translation[index % 3],
  );
  return { name, translation, primitives: [{ positions, indices, material }] };
}

/** Writes metres, with Y up. `contents` must have an object or a stroke. */
export function writeGlbExport({ optionName, objects, strokes, credit }: ExportContents): Uint8Array {
  const colors = new Set([...objects, ...strokes].map(({ color }) => color));
  const materials = new Map([...colors].map((color) => [color, createColorMaterial(color)]));
  const objectNodes = objects.map(({ name, color, mesh }) =>
    createGlbNode(name, materials.get(color)!, convertToYUp(mesh.positions), mesh.indices),
  );
  const strokeNodes = strokes.map(({ color, points }, index) =>
    createGlbNode(`Sketch line ${index + 1}`, materials.get(color)!, convertToYUp(points.flat())),
  );
  return writeGlb({ name: optionName, nodes: objectNodes.concat(strokeNodes), copyright: credit });
}
