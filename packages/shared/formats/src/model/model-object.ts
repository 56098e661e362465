import type { Vec3 } from '@basswood/core/math';
import {
  BufferAttribute,
  BufferGeometry,
  ClampToEdgeWrapping,
  Color,
  Group,
  Mesh,
  MeshLambertMaterial,
  MirroredRepeatWrapping,
  RepeatWrapping,
  Texture,
  type Wrapping,
} from 'three';
import { WRAP_MODE, type GlbTexture } from '../glb';
import type { ImageSize } from '../image';
import type { ModelChunk } from './types';

function getWrapping(wrapMode: number): Wrapping {
  if (wrapMode === WRAP_MODE.clamp) return ClampToEdgeWrapping;
  return wrapMode === WRAP_MODE.mirror ? MirroredRepeatWrapping : RepeatWrapping;
}

/** `image` is the platform's decoded form of the texture's image. */
export function createTexture({ wrapS, wrapT }: GlbTexture, image: ImageSize): Texture {
  const texture = new Texture(image, undefined, getWrapping(wrapS), getWrapping(wrapT));
  texture.flipY = false;
  texture.needsUpdate = true;
  return texture;
}

/** The geometry shares the chunk's arrays. */
export function createChunkGeometry({
  positions,
  normals,
  uvs,
  colors,
  indices,
}: ModelChunk): BufferGeometry {
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('normal', new BufferAttribute(normals, 3))
    .setIndex(new BufferAttribute(indices, 1));
  if (uvs) geometry.setAttribute('uv', new BufferAttribute(uvs, 2));
  if (colors) geometry.setAttribute('color', new BufferAttribute(colors, 4, true));
  return geometry;
}

/** Each texture holds an `EncodedImage`, because decoding differs by platform. */
export function createModelObject(chunks: readonly ModelChunk[], origin: Vec3): Group {
  const object = new Group();
  for (const chunk of chunks) {
    const { color, opacity, alphaMode, texture } = chunk.material;
    const material = new MeshLambertMaterial({
      color: new Color().fromArray(color),
      opacity,
      transparent: alphaMode !== 'OPAQUE',
      vertexColors: chunk.colors !== undefined,
      map: texture ? createTexture(texture, texture.image) : null,
    });
    object.add(new Mesh(createChunkGeometry(chunk), material));
  }
  object.position.fromArray(origin);
  object.updateMatrixWorld();
  return object;
}
