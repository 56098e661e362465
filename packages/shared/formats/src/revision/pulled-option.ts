import { copyVolumes } from '@basswood/core/editing';
import { evaluateOption } from '@basswood/core/kernel';
import type { Edit, Option } from '@basswood/core/records';
import { createColorMaterial, createGlbNode } from '../export';
import { writeGlb } from '../glb';
import { listPoints } from './shapes/triangles';
import type { RevisionContents } from './types';

/** Returns the edits that create `option` with the volumes and strokes of a revision. */
export function createPulledOptionEdits(
  { volumes, strokes }: RevisionContents,
  option: Option,
  createId: () => string,
): Edit[] {
  const optionId = option.id;
  const volumeIds = volumes.map(({ id }) => id);
  const copies = copyVolumes(evaluateOption(volumes), volumeIds, { optionId, createId, keepLineage: true });
  return [
    { op: 'create', entity: 'option', record: option },
    ...copies.map((record): Edit => ({ op: 'create', entity: 'volume', record })),
    ...strokes.map((stroke): Edit => ({
      op: 'create',
      entity: 'stroke',
      record: { ...stroke, id: createId(), optionId, points: listPoints(stroke.points) },
    })),
  ];
}

/** Returns a GLB, in scene coordinates, of the objects that are not volumes, or null when there are none. */
export function writeReferenceModel({ objects }: RevisionContents, modelName: string): Uint8Array | null {
  const nodes = objects
    .filter(({ kind }) => kind === 'mesh')
    .map(({ name, color, vertices, triangles }) =>
      createGlbNode(name, createColorMaterial(color), vertices, Uint32Array.from(triangles)),
    );
  return nodes.length > 0 ? writeGlb({ name: modelName, nodes }) : null;
}
