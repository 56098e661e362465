import type { Task } from '@basswood/core/tasks';
import { strToU8, zipSync } from 'fflate';
import { convertToYUp } from '../geometry';
import { parseRgb } from '../thumbnail/raster';
import type { ExportContents } from './types';
import { createNameAllocator } from './unique-names';

/** Rounds to six decimals, below which JavaScript would also switch to exponent notation. */
function formatDecimal(value: number): string {
  return String(Math.round(value * 1e6) / 1e6);
}

/** In OBJ, a space separates names, `#` starts a comment and a backslash joins lines. */
function toObjName(name: string): string {
  return name.replace(/[\s#\\]+/g, '_');
}

function getMaterialName(hexColor: string): string {
  return `Colour_${hexColor.slice(1)}`;
}

function writeMtl({ objects, strokes }: ExportContents): string {
  const colors = new Set([...objects, ...strokes].map(({ color }) => color));
  return Array.from(colors, (color) => {
    const channels = parseRgb(color).map((channel) => formatDecimal(channel / 255));
    return `newmtl ${getMaterialName(color)}\nKd ${channels.join(' ')}\nKs 0 0 0\nd 1\nillum 1\n`;
  }).join('\n');
}

function* writeObj({ objects, strokes, credit }: ExportContents, mtlFileName: string): Task<string> {
  const lines = [
    '# Basswood. Units: metres. Up axis: Y.',
    ...(credit ? [`# ${credit}`] : []),
    `mtllib ${mtlFileName}`,
    's off',
  ];
  const allocateName = createNameAllocator('_');
  let vertexCount = 0;

  /** Returns the number, counted from 1, of the object's first vertex. */
  function startObject(name: string, color: string, coordinates: ArrayLike<number>): number {
    lines.push(`o ${allocateName(toObjName(name))}`);
    const texts = Array.from(convertToYUp(coordinates), formatDecimal);
    for (let offset = 0; offset < texts.length; offset += 3) {
      lines.push(`v ${texts[offset]} ${texts[offset + 1]} ${texts[offset + 2]}`);
    }
    lines.push(`usemtl ${getMaterialName(color)}`);
    const firstNumber = vertexCount + 1;
    vertexCount += coordinates.length / 3;
    return firstNumber;
  }

  for (const [objectIndex, { name, color, mesh }] of objects.entries()) {
    const firstNumber = startObject(name, color, mesh.positions);
    const numbers = mesh.indices.map((index) => firstNumber + index);
    for (let offset = 0; offset < numbers.length; offset += 3) {
      lines.push(`f ${numbers[offset]} ${numbers[offset + 1]} ${numbers[offset + 2]}`);
    }
    yield (objectIndex + 1) / objects.length;
  }
  for (const [strokeIndex, { color, points }] of strokes.entries()) {
    const firstNumber = startObject(`Sketch line ${strokeIndex + 1}`, color, points.flat());
    lines.push(`l ${points.map((_, index) => firstNumber + index).join(' ')}`);
  }
  return `${lines.join('\n')}\n`;
}

/** Writes a zip archive of an OBJ file and its MTL file, in metres with Y up. `fileStem` must be a safe file name. */
export function* writeObjExport(contents: ExportContents, fileStem: string): Task<Uint8Array> {
  const stem = toObjName(fileStem);
  const objText = yield* writeObj(contents, `${stem}.mtl`);
  return zipSync(
    { [`${stem}.obj`]: strToU8(objText), [`${stem}.mtl`]: strToU8(writeMtl(contents)) },
    { level: 1 },
  );
}
