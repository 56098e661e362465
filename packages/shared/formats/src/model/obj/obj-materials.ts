import { clampValue, type Vec3 } from '@basswood/core/math';
import { Color, Matrix3, SRGBColorSpace } from 'three';
import { MTLLoader, type MaterialInfo } from 'three/addons/loaders/MTLLoader.js';
import { WRAP_MODE, type GlbTexture } from '../../glb';
import { DEFAULT_MATERIAL, readTextureImage } from '../materials';
import { memoizeByKey } from '../memoize';
import { findSideFile, getExtension, quoteFileName } from '../source-files';
import type { SourceFile, SourceMaterial } from '../types';
import type { NormalizedObj } from './normalize-obj';

/** An option before a texture's path, such as `-s 2 2 1` or `-clamp on`. */
const TEXTURE_OPTION_PATTERN = /-(\w+)((?:\s+(?:[-+.\d][-+.\de]*|on|off|[rgbmlz])(?=\s))+)\s+/gy;

function listLibraries(
  libraryPaths: Iterable<string>,
  files: readonly SourceFile[],
  warnings: string[],
): SourceFile[] {
  // One statement may name several libraries, and each name may contain spaces.
  const paths = [...libraryPaths].flatMap((path) => path.replace(/(\.mtl"?)\s+/gi, '$1\n').split('\n'));
  const namedLibraries = paths.flatMap((path) => findSideFile(files, path) ?? []);
  const pickedLibraries = files.filter(({ name }) => getExtension(name) === 'mtl');
  // People rename both files of an export, which leaves the old name inside the OBJ.
  if (namedLibraries.length === 0 && pickedLibraries.length > 0) return pickedLibraries;
  for (const path of paths.filter((candidate) => !findSideFile(files, candidate))) {
    warnings.push(
      `The materials file ${quoteFileName(path)} is missing, so its colours and textures are left out.`,
    );
  }
  return [...new Set(namedLibraries)];
}

function parseTextureStatement(statement: string): { path: string; uvTransform: Matrix3 } {
  const options = new Map(
    Array.from(statement.matchAll(TEXTURE_OPTION_PATTERN), ([, name, values]) => [
      name,
      values.trim().split(/\s+/).map(Number),
    ]),
  );
  const [scaleU = 1, scaleV = 1] = options.get('s') ?? [];
  const [offsetU = 0, offsetV = 0] = options.get('o') ?? [];
  return {
    path: statement.replace(TEXTURE_OPTION_PATTERN, ''),
    // V runs up the image in OBJ.
    uvTransform: new Matrix3(scaleU, 0, offsetU, 0, -scaleV, 1 - offsetV, 0, 0, 1),
  };
}

function readColor({ kd }: MaterialInfo): Vec3 {
  if (!kd || Number.isNaN(kd[0])) return DEFAULT_MATERIAL.color;
  // A single value is a gray.
  const [red, green, blue] = kd.map((channel) => clampValue(Number.isNaN(channel) ? kd[0] : channel, 0, 1));
  return new Color().setRGB(red, green, blue, SRGBColorSpace).toArray() as Vec3;
}

/** Exporters disagree on the direction of `d` and `Tr`, so an invisible material is taken as opaque. */
function readOpacity({ d, tr }: MaterialInfo): number {
  const opacity = d === undefined ? 1 - Number(tr) : Number(d);
  return opacity > 0 && opacity < 1 ? opacity : 1;
}

function parseLibrary({ bytes }: SourceFile): [string, MaterialInfo][] {
  // The loader accepts only LF line ends, a space after a keyword, and decimal points.
  const lines = new TextDecoder()
    .decode(bytes)
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(/\s/, ' '));
  const text = lines.map((line) => (/^(kd|d|tr) /i.test(line) ? line.replaceAll(',', '.') : line)).join('\n');
  return Object.entries(new MTLLoader().parse(text, '').materialsInfo);
}

/** Returns the materials that the file uses, by name, and adds to `warnings`. */
export function readObjMaterials(
  { libraryPaths, materialNames }: NormalizedObj,
  files: readonly SourceFile[],
  warnings: string[],
): Map<string, SourceMaterial> {
  const getTexture = memoizeByKey((path: string): GlbTexture | undefined => {
    const image = readTextureImage(path, findSideFile(files, path)?.bytes, warnings);
    return image && { image, wrapS: WRAP_MODE.repeat, wrapT: WRAP_MODE.repeat };
  });

  function readMaterial(info: MaterialInfo): SourceMaterial {
    const { path, uvTransform } = parseTextureStatement(info.map_kd ?? '');
    const texture = path ? getTexture(path) : undefined;
    const opacity = readOpacity(info);
    const solidMode = texture?.image.format === 'png' ? 'MASK' : 'OPAQUE';
    // Exporters write a texture's average color, or black, as `Kd`. It is not meant as a tint.
    const color: Vec3 = texture ? [1, 1, 1] : readColor(info);
    return { color, opacity, alphaMode: opacity < 1 ? 'BLEND' : solidMode, texture, uvTransform };
  }

  return new Map(
    listLibraries(libraryPaths, files, warnings)
      .flatMap(parseLibrary)
      .filter(([name]) => materialNames.has(name))
      .map(([name, info]) => [name, readMaterial(info)]),
  );
}
