import { COLORS } from '@basswood/config/tokens';
import { Group } from 'three';
import { shallow } from 'zustand/vanilla/shallow';
import type { Frame, LayerContext, ViewportLayer } from '../types';
import { createWideLines } from '../wide-lines';
import type { PlacedReference } from './placed-reference';
import { createReferenceObject, type ReferenceObject } from './reference-object';
import { listCutSegments } from './reference-queries';

/** Draws imported models and images, and outlines the models where a section cuts them. */
export function createReferenceLayer(
  { clippingPlanes }: LayerContext,
  listReferences: (optionId: string) => PlacedReference[],
): ViewportLayer {
  const objectsById = new Map<string, ReferenceObject>();
  const cutOutline = createWideLines({ color: COLORS.ink, width: 1.5 });
  const object = new Group().add(cutOutline.object);
  let previousInputs: unknown[] = [];

  function removeObjectsExcept(placedReferences: readonly PlacedReference[]): void {
    for (const [id, { chunks, dispose }] of objectsById) {
      if (placedReferences.some(({ reference, asset }) => reference.id === id && asset.chunks === chunks))
        continue;
      dispose();
      objectsById.delete(id);
    }
  }

  function addObject(placed: PlacedReference): ReferenceObject {
    const referenceObject = createReferenceObject(placed, clippingPlanes);
    objectsById.set(placed.reference.id, referenceObject);
    object.add(referenceObject.object);
    return referenceObject;
  }

  function update({ optionId, state: { clipPlane, isSunHoursVisible } }: Frame): void {
    const placedReferences = listReferences(optionId);
    const inputs = [clipPlane, isSunHoursVisible, ...placedReferences];
    if (shallow(inputs, previousInputs)) return;
    previousInputs = inputs;

    removeObjectsExcept(placedReferences);
    for (const placed of placedReferences) {
      const referenceObject = objectsById.get(placed.reference.id) ?? addObject(placed);
      referenceObject.update(placed, isSunHoursVisible);
    }
    const models = placedReferences.filter(({ reference }) => reference.type === 'model');
    cutOutline.setSegments(clipPlane ? models.flatMap((placed) => listCutSegments(placed, clipPlane)) : []);
  }

  function dispose(): void {
    removeObjectsExcept([]);
    cutOutline.dispose();
  }

  return { object, update, dispose };
}
