import type { GlbTexture } from '@basswood/formats/glb';
import { createChunkGeometry, createTexture } from '@basswood/formats/model';
import { Group, Mesh, type Plane, type Texture } from 'three';
import { disposeObject } from '../dispose-object';
import { isShadowCaster, type PlacedReference, type ReferenceAsset } from './placed-reference';
import { createReferenceMaterial } from './reference-material';

/** Keeps the lines of a plan legible at a low angle. */
const IMAGE_ANISOTROPY = 8;
/** Before every line and overlay, which write no depth. */
const RENDER_ORDER = { image: -2, model: -1 };

export interface ReferenceObject {
  object: Group;
  chunks: ReferenceAsset['chunks'];
  update(placed: PlacedReference, isSunHoursVisible: boolean): void;
  dispose(): void;
}

function createTextures(
  { chunks, images }: ReferenceAsset,
  anisotropy: number,
): Map<GlbTexture | undefined, Texture> {
  const textures = new Map<GlbTexture | undefined, Texture>();
  for (const { material } of chunks) {
    const image = material.texture && images.get(material.texture.image);
    if (!material.texture || !image || textures.has(material.texture)) continue;
    const texture = createTexture(material.texture, image.source);
    texture.anisotropy = anisotropy;
    textures.set(material.texture, texture);
  }
  return textures;
}

/** Creates the meshes of one reference for one GL context. */
export function createReferenceObject(
  { reference, asset }: PlacedReference,
  clippingPlanes: Plane[],
): ReferenceObject {
  const isModel = reference.type === 'model';
  const textures = createTextures(asset, isModel ? 1 : IMAGE_ANISOTROPY);
  const object = new Group();
  const materials = asset.chunks.map((chunk) => {
    const material = createReferenceMaterial({
      chunk,
      texture: textures.get(chunk.material.texture),
      isModel,
      clippingPlanes,
    });
    const mesh = new Mesh(createChunkGeometry(chunk), material);
    mesh.castShadow = isShadowCaster(reference, chunk);
    mesh.receiveShadow = true;
    mesh.renderOrder = RENDER_ORDER[reference.type];
    object.add(mesh);
    return material;
  });

  function update(placed: PlacedReference, isSunHoursVisible: boolean): void {
    placed.matrix.decompose(object.position, object.quaternion, object.scale);
    // An image would cover the sun hours on the ground or the wall behind it.
    object.visible = isModel || !isSunHoursVisible;
    for (const [index, material] of materials.entries()) {
      const fileMaterial = asset.chunks[index].material;
      const opacity = placed.reference.opacity * fileMaterial.opacity;
      material.uniforms.baseOpacity.value = opacity;
      material.uniforms.isWhite.value = isSunHoursVisible;
      material.transparent = opacity < 1 || fileMaterial.alphaMode === 'BLEND';
      material.depthWrite = opacity === 1;
    }
  }

  function dispose(): void {
    disposeObject(object.removeFromParent());
    for (const texture of textures.values()) texture.dispose();
  }

  return { object, chunks: asset.chunks, update, dispose };
}
