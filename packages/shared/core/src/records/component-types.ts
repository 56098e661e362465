import type { Range } from './limits';

/** The text before the hyphen is the component's family; the text after it is a preset. */
export const COMPONENT_TYPES = [
  'door',
  'window',
  'stair',
  'column',
  'column-round',
  'furniture',
  'furniture-table',
  'furniture-chair',
  'furniture-sofa',
  'furniture-bed',
  'furniture-cabinet',
  'furniture-counter',
  'furniture-bath',
  'furniture-toilet',
] as const;

export type ComponentType = (typeof COMPONENT_TYPES)[number];
export type ComponentFamily = 'door' | 'window' | 'stair' | 'column' | 'furniture';

const COLUMN_SIDE: Range = { min: 0.1, max: 3 };
const FURNITURE_SIDE: Range = { min: 0.05, max: 10 };

/** `x` is the width, `y` the depth (a stair's run) and `z` the height. A missing axis has the general limits. */
export const COMPONENT_LIMITS: Record<ComponentFamily, Partial<Record<'x' | 'y' | 'z', Range>>> = {
  door: { x: { min: 0.6, max: 3 }, z: { min: 1.8, max: 4 } },
  window: { x: { min: 0.3, max: 12 }, z: { min: 0.3, max: 6 } },
  stair: { x: { min: 0.6, max: 6 }, z: { min: 0.3, max: 8 } },
  column: { x: COLUMN_SIDE, y: COLUMN_SIDE, z: { min: 0.5, max: 30 } },
  furniture: { x: FURNITURE_SIDE, y: FURNITURE_SIDE, z: FURNITURE_SIDE },
};

export function getComponentFamily(componentType: ComponentType): ComponentFamily {
  return componentType.split('-')[0] as ComponentFamily;
}
