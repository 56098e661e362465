import { buildComponentParts } from '../../components';
import type { Volume } from '../../records';
import { Prism } from '../geometry/prism';
import type { DisplayLayer, Finish } from '../types';

const MAX_CACHED_SHAPES = 256;

/** A prism that is drawn beside the solid and never cut: a part of a component, or a context building. */
export interface UncutPart {
  prism: Prism;
  layer: DisplayLayer;
  finish: Finish;
}

const shapesByKey = new Map<string, UncutPart[]>();

/** Returns the parts of a component in its own frame. Components of one type and size get the same array. */
export function getComponentShape(volume: Volume): UncutPart[] {
  const key = `${volume.componentType} ${volume.dims.x} ${volume.dims.y} ${volume.dims.z}`;
  let shape = shapesByKey.get(key);
  if (!shape) {
    if (shapesByKey.size >= MAX_CACHED_SHAPES) shapesByKey.clear();
    shape = buildComponentParts(volume).map(({ transform, profile, height, finish }) => ({
      prism: new Prism({ profile, dims: { x: 0, y: 0, z: height } }, transform),
      layer: finish === 'glass' ? 'glass' : 'component',
      finish,
    }));
    shapesByKey.set(key, shape);
  }
  return shape;
}
