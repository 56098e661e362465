import type { BufferAttribute, InterleavedBufferAttribute } from 'three';

const EMPTY_SLOT = -1;
const HASH_MULTIPLIER = 0x9e3779b1;
/** Vertices that differ only in other attributes share a hash, so the search is bounded to stay linear. */
const MAX_PROBE_COUNT = 16;

/**
 * Returns, for each vertex, the index of an earlier identical vertex, or else its own. three's `mergeVertices` does
 * this with a string for each vertex, which is too slow at the triangle limit.
 */
export function weldVertices(
  positions: Float32Array,
  otherAttributes: readonly (BufferAttribute | InterleavedBufferAttribute)[],
): Uint32Array {
  const bits = new Int32Array(positions.buffer, positions.byteOffset, positions.length);
  const indices = new Uint32Array(positions.length / 3);
  const slots = new Int32Array(2 ** Math.ceil(Math.log2(2 * indices.length + 1))).fill(EMPTY_SLOT);

  function hashPosition(vertex: number): number {
    let hash = 0;
    for (let axis = 0; axis < 3; axis++) {
      const value = bits[vertex * 3 + axis];
      hash = Math.imul(hash ^ value ^ (value >>> 16), HASH_MULTIPLIER);
      hash ^= hash >>> 15;
    }
    return hash;
  }

  function areIdentical(first: number, second: number): boolean {
    for (let axis = 0; axis < 3; axis++) {
      if (bits[first * 3 + axis] !== bits[second * 3 + axis]) return false;
    }
    for (const attribute of otherAttributes) {
      for (let component = 0; component < attribute.itemSize; component++) {
        if (attribute.getComponent(first, component) !== attribute.getComponent(second, component))
          return false;
      }
    }
    return true;
  }

  function findOrInsertVertex(vertex: number): number {
    const hash = hashPosition(vertex);
    for (let probe = 0; probe < MAX_PROBE_COUNT; probe++) {
      const slot = (hash + probe) & (slots.length - 1);
      if (slots[slot] === EMPTY_SLOT) slots[slot] = vertex;
      if (slots[slot] === vertex || areIdentical(slots[slot], vertex)) return slots[slot];
    }
    return vertex;
  }

  for (let vertex = 0; vertex < indices.length; vertex++) indices[vertex] = findOrInsertVertex(vertex);
  return indices;
}
