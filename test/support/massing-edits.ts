import { createTransform, multiplyTransforms, type Vec3 } from '@basswood/core/math';
import type { Volume } from '@basswood/core/records';
import type { Random } from './buildings';

export function translateVolume(volume: Volume, offset: Vec3): Volume {
  return { ...volume, transform: multiplyTransforms(createTransform(offset), volume.transform) };
}

/** Returns a copy of `volumes` after `editCount` random moves, stretches, copies and deletions. */
export function applyRandomEdits(volumes: readonly Volume[], editCount: number, random: Random): Volume[] {
  const edited = [...volumes];
  for (let editIndex = 0; editIndex < editCount; editIndex++) {
    const index = Math.floor(random.next() * edited.length);
    const volume = edited[index];
    const moved = translateVolume(volume, [random.step(0.1, 2), random.step(-2, 2), 0]);
    const stretched = { ...volume, dims: { ...volume.dims, z: volume.dims.z + random.step(0.1, 1.5) } };
    const copy = { ...moved, id: `${volume.id}-copy${editIndex}` };
    edited.splice(index, 1, ...random.pick([[moved], [moved], [stretched], [volume, copy], []]));
  }
  return edited;
}
