import { clampValue } from '@basswood/core/math';
import { Matrix3 } from 'three';
import { WRAP_MODE, type GlbTexture } from '../../glb';
import { readTextureImage } from '../materials';
import { memoizeByKey } from '../memoize';
import type { SourceMaterial } from '../types';
import type { GltfResources } from './gltf-resources';
import type { Gltf, GltfMaterial, GltfTextureInfo } from './gltf-schema';

/** Refraction is not drawn, so fully transmissive glass loses this fraction of its opacity instead. */
const GLASS_TRANSPARENCY = 0.7;

function getColorTextureInfo(material: GltfMaterial | undefined): GltfTextureInfo | undefined {
  return (
    material?.pbrMetallicRoughness?.baseColorTexture ??
    material?.extensions?.KHR_materials_pbrSpecularGlossiness?.diffuseTexture
  );
}

export function getUvAttributeName(material: GltfMaterial | undefined): string {
  const info = getColorTextureInfo(material);
  return `TEXCOORD_${info?.extensions?.KHR_texture_transform?.texCoord ?? info?.texCoord ?? 0}`;
}

function readUvTransform(info: GltfTextureInfo | undefined): Matrix3 {
  const { offset = [0, 0], rotation = 0, scale = [1, 1] } = info?.extensions?.KHR_texture_transform ?? {};
  return new Matrix3()
    .makeTranslation(offset[0], offset[1])
    .multiply(new Matrix3().makeRotation(-rotation))
    .multiply(new Matrix3().makeScale(scale[0], scale[1]));
}

function readColor({
  alphaMode,
  pbrMetallicRoughness,
  extensions,
}: GltfMaterial): Pick<SourceMaterial, 'color' | 'opacity' | 'alphaMode'> {
  const [red, green, blue, alpha = 1] = pbrMetallicRoughness?.baseColorFactor ??
    extensions?.KHR_materials_pbrSpecularGlossiness?.diffuseFactor ?? [1, 1, 1];
  const transmission = clampValue(extensions?.KHR_materials_transmission?.transmissionFactor ?? 0, 0, 1);
  return {
    color: [red, green, blue],
    opacity: (alphaMode === 'BLEND' ? alpha : 1) * (1 - GLASS_TRANSPARENCY * transmission),
    alphaMode: transmission > 0 ? 'BLEND' : alphaMode,
  };
}

/** Returns the materials in the file's order, and adds to `warnings`. */
export function readGltfMaterials(
  gltf: Gltf,
  resources: GltfResources,
  warnings: string[],
): SourceMaterial[] {
  const texturesByKey = new Map<string, GlbTexture>();

  const getImage = memoizeByKey((imageIndex: number) => {
    const { name, uri = '', bufferView } = gltf.images[imageIndex] ?? {};
    const bytes = bufferView === undefined ? resources.readUri(uri) : resources.readBufferView(bufferView);
    const label = uri && !uri.startsWith('data:') ? uri : name || `image ${imageIndex + 1}`;
    return readTextureImage(label, bytes, warnings);
  });

  function getTexture({ index }: GltfTextureInfo): GlbTexture | undefined {
    const { source, sampler = -1 } = gltf.textures[index] ?? {};
    if (source === undefined) {
      warnings.push('A texture is not a PNG or JPEG, so its surfaces are untextured.');
      return undefined;
    }
    const { wrapS = WRAP_MODE.repeat, wrapT = WRAP_MODE.repeat } = gltf.samplers[sampler] ?? {};
    const image = getImage(source);
    const key = [source, wrapS, wrapT].join();
    if (image && !texturesByKey.has(key)) texturesByKey.set(key, { image, wrapS, wrapT });
    return texturesByKey.get(key);
  }

  return gltf.materials.map((material) => {
    const info = getColorTextureInfo(material);
    return { ...readColor(material), texture: info && getTexture(info), uvTransform: readUvTransform(info) };
  });
}
