import { createFlat, createOffice } from '../../test/support/buildings';
import type { SceneSeed } from '../../test/support/seed-scene';
import { FURNISHED_FLAT } from './furnished-flat';
import { HELSINKI_SITE } from './helsinki-site';

/** Seeded in this order, so the last is at the top of the scene list. */
export const SAMPLES: SceneSeed[] = [
  { name: 'Office building', options: [{ name: 'Option A', volumes: createOffice(1).volumes }] },
  { name: 'Flat', options: [{ name: 'Option A', volumes: createFlat(1).volumes }] },
  FURNISHED_FLAT,
  HELSINKI_SITE,
];
