import { subtractVectors, type Vec3 } from '@basswood/core/math';
import type { Task } from '@basswood/core/tasks';
import { formatNumber } from '@basswood/core/units';
import { assertTriangleCount, createNoSurfacesError, createUnreadableError } from '../import-error';
import { chooseLocalOrigin } from '../local-origin';
import { ObjBatchWriter, type FaceCorner } from './obj-batches';
import { triangulateFace } from './triangulate-face';

/** Decoding a block at a time avoids a second copy of the file in memory. */
const BLOCK_BYTES = 64 * 1024;
const LINE_FEED = 0x0a;
const COLORED_VERTEX_VALUE_COUNT = 6;

export interface NormalizedObj {
  /** Each has only `v`, `vt`, `usemtl` and triangular `f` statements. Positions are relative to `origin`. */
  texts: string[];
  origin: Vec3;
  /** The argument of each `mtllib` statement. */
  libraryPaths: Set<string>;
  materialNames: Set<string>;
}

function splitValues(argument: string): string[] {
  const commentStart = argument.indexOf('#');
  return (commentStart < 0 ? argument : argument.slice(0, commentStart).trimEnd()).split(/\s+/);
}

/** Some exporters write the decimal comma of the computer's locale. */
function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Scanners write channels from 0 to 255, and other programs from 0 to 1. */
function normalizeColor(channels: number[]): number[] {
  const maxValue = channels.some((channel) => channel > 1) ? 255 : 1;
  return channels.map((channel) => channel / maxValue);
}

class ObjNormalizer {
  private lineNumber = 0;
  private continuedText = '';
  private readonly libraryPaths = new Set<string>();
  private readonly materialNames = new Set<string>();
  private readonly coordinates: number[] = [];
  private readonly writer = new ObjBatchWriter();
  private origin: Vec3 | null = null;
  private triangleCount = 0;

  addLine(line: string): void {
    this.lineNumber++;
    if (line.endsWith('\\') && !line.startsWith('#')) {
      this.continuedText += `${line.slice(0, -1)} `;
      return;
    }
    this.addStatement((this.continuedText + line).trim());
    this.continuedText = '';
  }

  private addStatement(statement: string): void {
    const keywordEnd = statement.search(/\s|$/);
    const argument = statement.slice(keywordEnd).trimStart();
    switch (statement.slice(0, keywordEnd)) {
      case 'v':
        return this.addVertex(splitValues(argument).map(parseDecimal));
      case 'f':
        return this.addFace(splitValues(argument));
      case 'vt':
        this.writer.uvs.statements.push(`vt ${argument.replaceAll(',', '.')}`);
        return;
      case 'usemtl':
        this.materialNames.add(argument);
        return this.writer.setMaterial(argument);
      case 'mtllib':
        if (argument) this.libraryPaths.add(argument);
    }
  }

  getResult(): NormalizedObj {
    const { origin, libraryPaths, materialNames } = this;
    if (!origin) throw createUnreadableError('It holds no OBJ geometry.');
    if (this.triangleCount === 0) throw createNoSurfacesError();
    this.writer.finishBatch();
    return { texts: this.writer.texts, origin, libraryPaths, materialNames };
  }

  private createLineError(problem: string): Error {
    return createUnreadableError(`Line ${formatNumber(this.lineNumber)} ${problem}.`);
  }

  private addVertex(values: number[]): void {
    const point: Vec3 = [values[0], values[1], values[2]];
    if (!point.every(Number.isFinite)) throw this.createLineError('has a vertex without three numbers');
    this.origin ??= chooseLocalOrigin(point);
    const [x, y, z] = subtractVectors(point, this.origin);
    this.coordinates.push(x, y, z);
    const color = values.length >= COLORED_VERTEX_VALUE_COUNT ? normalizeColor(values.slice(3, 6)) : [];
    // A template literal would keep each of its parts in memory.
    this.writer.positions.statements.push(['v', x, y, z, ...color].join(' '));
  }

  /** Reads `position/uv/normal`. Normals are computed from the faces instead. */
  private parseCorner(text: string): FaceCorner {
    const { positions, uvs } = this.writer;
    const positionIndex = positions.resolveIndex(parseInt(text, 10));
    if (positionIndex === undefined) throw this.createLineError('uses a vertex that does not exist');
    const uvStart = text.indexOf('/') + 1;
    return {
      positionIndex,
      uvIndex: uvStart > 0 ? uvs.resolveIndex(parseInt(text.slice(uvStart), 10)) : undefined,
    };
  }

  private getCornerPoint({ positionIndex }: FaceCorner): Vec3 {
    return this.coordinates.slice(positionIndex * 3, positionIndex * 3 + 3) as Vec3;
  }

  private addFace(cornerTexts: string[]): void {
    if (cornerTexts.length < 3) return;
    this.triangleCount += cornerTexts.length - 2;
    assertTriangleCount(this.triangleCount);
    const corners = cornerTexts.map((text) => this.parseCorner(text));
    const indices =
      corners.length === 3
        ? [0, 1, 2]
        : triangulateFace(corners.map((corner) => this.getCornerPoint(corner)));
    for (let offset = 0; offset < indices.length; offset += 3) {
      this.writer.addTriangle(
        corners[indices[offset]],
        corners[indices[offset + 1]],
        corners[indices[offset + 2]],
      );
    }
  }
}

/**
 * Rewrites an OBJ file as texts that three's loader reads correctly. On its own, that loader fans concave faces, draws
 * a whole object as lines if it has one `l` statement, and turns a bad index into NaN.
 */
export function* normalizeObj(bytes: Uint8Array): Task<NormalizedObj> {
  const normalizer = new ObjNormalizer();
  const decoder = new TextDecoder();
  let blockStart = 0;
  while (blockStart < bytes.length) {
    const lineFeedOffset = bytes.indexOf(LINE_FEED, blockStart + BLOCK_BYTES);
    const blockEnd = lineFeedOffset < 0 ? bytes.length : lineFeedOffset + 1;
    const lines = decoder.decode(bytes.subarray(blockStart, blockEnd)).split(/\r\n?|\n/);
    if (lines[lines.length - 1] === '') lines.pop();
    for (const line of lines) normalizer.addLine(line.trim());
    blockStart = blockEnd;
    yield blockEnd / bytes.length;
  }
  // Ends a last statement that was left open by a backslash.
  normalizer.addLine('');
  return normalizer.getResult();
}
