import { evaluateOption } from '@basswood/core/kernel';
import { describe, expect, it, vi } from 'vitest';
import { createTestVolume } from '../../support/buildings';
import { measureDisplay } from '../../support/mesh';
import { L_PROFILE } from './fixtures';

vi.mock('earcut', () => ({ default: () => [0, 1, 2], lastDeviation: () => 1 }));
vi.mock('@basswood/core/components', () => ({
  buildComponentParts: () => {
    throw new RangeError('Invalid array length');
  },
}));

describe('a valid volume that cannot be evaluated', () => {
  it.each([
    ['its triangulation is incomplete', { profile: L_PROFILE }],
    ['its evaluation throws', { componentType: 'furniture' as const }],
  ])('is flagged when %s, and the rest is drawn', (_, fields) => {
    const solid = evaluateOption([createTestVolume(), createTestVolume({ id: 'broken', ...fields })]);
    expect(measureDisplay(solid.display()).area).toBe(6);
    expect(solid.failures.get('broken')).toContain('could not be built');
  });
});
