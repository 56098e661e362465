import { createFlat, createOffice } from '../../test/support/buildings';
import type { SceneSeed } from '../../test/support/seed-scene';

export const SAMPLES: SceneSeed[] = [
  { name: 'Office building', options: [{ name: 'Option A', volumes: createOffice(1).volumes }] },
  { name: 'Flat', options: [{ name: 'Option A', volumes: createFlat(1).volumes }] },
];
