import { multiplyTransforms, type Transform } from '@basswood/core/math';
import type { Volume } from '@basswood/core/records';

/**
 * Returns a function that resolves a volume's glue. It memoizes every host, which keeps a long chain linear. A
 * chain ends at a missing host or at a cycle.
 */
export function createWorldResolver(
  findVolume: (id: string) => Volume | undefined,
): (volume: Volume) => Transform {
  const worldsById = new Map<string, Transform>();
  return (volume) => {
    const unresolved = new Set<Volume>();
    let ancestor: Volume | undefined = volume;
    while (ancestor && !worldsById.has(ancestor.id) && !unresolved.has(ancestor)) {
      unresolved.add(ancestor);
      ancestor = ancestor.glueFace ? findVolume(ancestor.gluedTo[0]) : undefined;
    }
    for (const { id, glueFace, gluedTo, transform } of [...unresolved].reverse()) {
      const hostWorld = glueFace && worldsById.get(gluedTo[0]);
      worldsById.set(id, hostWorld ? multiplyTransforms(hostWorld, transform) : transform);
    }
    return worldsById.get(volume.id)!;
  };
}
