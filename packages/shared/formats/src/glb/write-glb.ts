import { computeCoordinateBounds } from '../geometry';
import type { EncodedImage } from '../image';
import { BUFFER_TARGET, COMPONENT_TYPE, PRIMITIVE_MODE } from './constants';
import { alignByteLength, packGlb } from './container';
import type { GlbMaterial, GlbPrimitive, GlbScene, GlbTexture } from './types';

type AccessorArray = Float32Array | Uint8Array | Uint16Array | Uint32Array;

const ITEM_SIZES = { SCALAR: 1, VEC2: 2, VEC3: 3, VEC4: 4 };

function getComponentType(array: AccessorArray): number {
  if (array instanceof Float32Array) return COMPONENT_TYPE.float32;
  if (array instanceof Uint32Array) return COMPONENT_TYPE.uint32;
  return array instanceof Uint16Array ? COMPONENT_TYPE.uint16 : COMPONENT_TYPE.uint8;
}

/** Collects the top-level arrays of a glTF document. Each `add` method returns the index of its entry. */
class DocumentBuilder {
  /** An array is created with its first entry, because glTF forbids empty ones. */
  private readonly arrays: Record<string, object[]> = {};
  private readonly sharedIndices = new Map<object, number>();
  private readonly blocks: Uint8Array[] = [];
  private byteLength = 0;

  addEntry(arrayName: string, entry: object): number {
    return (this.arrays[arrayName] ??= []).push(entry) - 1;
  }

  addMesh(name: string, primitives: readonly GlbPrimitive[]): number {
    return this.addEntry('meshes', {
      name,
      primitives: primitives.map(({ positions, indices, uvs, colors, material }) => ({
        mode: indices ? PRIMITIVE_MODE.triangles : PRIMITIVE_MODE.lineStrip,
        attributes: {
          POSITION: this.addAccessor(positions, 'VEC3', computeCoordinateBounds(positions)),
          TEXCOORD_0: uvs && this.addAccessor(uvs, 'VEC2'),
          COLOR_0: colors && this.addAccessor(colors, 'VEC4', { normalized: true }),
        },
        indices: indices && this.addAccessor(indices, 'SCALAR'),
        material: this.addMaterial(material),
      })),
    });
  }

  packDocument(asset: object): Uint8Array {
    return packGlb(
      { asset, scene: 0, ...this.arrays, buffers: [{ byteLength: this.byteLength }] },
      this.blocks,
    );
  }

  private addSharedEntry(arrayName: string, source: object, createEntry: () => object): number {
    const index = this.sharedIndices.get(source) ?? this.addEntry(arrayName, createEntry());
    this.sharedIndices.set(source, index);
    return index;
  }

  private addBufferView({ buffer, byteOffset, byteLength }: AccessorArray, target?: number): number {
    const index = this.addEntry('bufferViews', {
      buffer: 0,
      byteOffset: this.byteLength,
      byteLength,
      target,
    });
    this.blocks.push(new Uint8Array(buffer, byteOffset, byteLength));
    this.byteLength += alignByteLength(byteLength);
    return index;
  }

  private addAccessor(array: AccessorArray, type: keyof typeof ITEM_SIZES, fields: object = {}): number {
    return this.addEntry('accessors', {
      bufferView: this.addBufferView(
        array,
        type === 'SCALAR' ? BUFFER_TARGET.indices : BUFFER_TARGET.vertices,
      ),
      componentType: getComponentType(array),
      count: array.length / ITEM_SIZES[type],
      type,
      ...fields,
    });
  }

  private addMaterial(material: GlbMaterial): number {
    const { name, color, opacity, alphaMode, texture } = material;
    return this.addSharedEntry('materials', material, () => ({
      name,
      alphaMode,
      pbrMetallicRoughness: {
        baseColorFactor: [...color, opacity],
        baseColorTexture: texture && { index: this.addTexture(texture) },
        metallicFactor: 0,
      },
    }));
  }

  private addTexture(texture: GlbTexture): number {
    return this.addSharedEntry('textures', texture, () => ({
      source: this.addImage(texture.image),
      sampler: this.addEntry('samplers', { wrapS: texture.wrapS, wrapT: texture.wrapT }),
    }));
  }

  private addImage(image: EncodedImage): number {
    return this.addSharedEntry('images', image, () => ({
      bufferView: this.addBufferView(image.bytes),
      mimeType: image.format === 'png' ? 'image/png' : 'image/jpeg',
    }));
  }
}

/**
 * Writes a self-contained binary glTF. Neither library for this runs on a phone: three's exporter needs Blob, and
 * glTF Transform imports Node modules.
 */
export function writeGlb({ name, nodes, copyright }: GlbScene): Uint8Array {
  const builder = new DocumentBuilder();
  const nodeIndices = nodes.map(({ primitives, ...node }) =>
    builder.addEntry('nodes', { ...node, mesh: builder.addMesh(node.name, primitives) }),
  );
  builder.addEntry('scenes', { name, nodes: nodeIndices });
  return builder.packDocument({ version: '2.0', generator: 'Basswood', copyright });
}
