import {
  addProgramType,
  createAssignTypeEdits,
  readTargetArea,
  removeProgramType,
  updateProgramType,
} from '@basswood/core/program';
import { DEFAULT_PROGRAM_TYPES } from '@basswood/core/records';
import { describe, expect, it } from 'vitest';
import { createDocument } from '../options/scene-document';
import { createBlock, createCut } from './massings';

const office = DEFAULT_PROGRAM_TYPES[1];

describe('program types', () => {
  it('keeps the key of a renamed type', () => {
    expect(updateProgramType([office], 'Office', { name: 'Labs' })).toMatchObject({
      value: [{ key: 'Office', name: 'Labs' }],
    });
  });

  it('gives a new key to a type that takes the first name of a renamed one', () => {
    expect(addProgramType([{ ...office, name: 'Labs' }], 'Office', office.color)).toMatchObject({
      value: [{ key: 'Office' }, { key: 'Office 2', name: 'Office' }],
    });
  });

  it('refuses a name that another type has, in any case', () => {
    const refusal = { ok: false, reason: 'There is already a type named “Office”.' };
    expect(addProgramType(DEFAULT_PROGRAM_TYPES, 'office', office.color)).toEqual(refusal);
    expect(updateProgramType(DEFAULT_PROGRAM_TYPES, 'Retail', { name: 'OFFICE' })).toEqual(refusal);
  });

  it('removes a type only when no volume has it', () => {
    const document = createDocument({ volumes: [createBlock()] });
    expect(removeProgramType(document, 'Office')).toMatchObject({
      reason: expect.stringContaining('Option A'),
    });
    expect(removeProgramType(document, 'Parking')).toEqual({
      ok: true,
      value: DEFAULT_PROGRAM_TYPES.slice(0, -1),
    });
  });

  it('assigns a type only to the volumes of a selection that can take one', () => {
    const selection = [
      createBlock({ id: 'slab', kind: 'slab' }),
      createBlock({ kind: 'wall' }),
      createCut([0, 0, 0], [1, 1, 1]),
    ];
    expect(createAssignTypeEdits(selection, 'Retail')).toMatchObject([
      { id: 'slab', fields: { programType: 'Retail' } },
    ]);
  });
});

describe('typed targets', () => {
  it.each(['8000', '8,000', '8 000', '8\u202f000 m²', '8000m2', '8,000 sqm', '8.000,0', '86,111.2 sq ft'])(
    'reads %s as 8,000 m²',
    (text) => {
      expect(readTargetArea(text, 'm')).toEqual({ ok: true, value: expect.closeTo(8000) });
    },
  );

  it('reads a bare number in the units of the scene', () => {
    expect(readTargetArea('10,763.9', 'ft')).toEqual({ ok: true, value: expect.closeTo(1000) });
  });

  it.each(['', ' ', '0'])('clears the target for "%s"', (text) => {
    expect(readTargetArea(text, 'm')).toEqual({ ok: true, value: null });
  });

  it.each([
    ['8.000', 'Is that 8000 or 8?'],
    ['lots', 'Enter an area'],
    ['-5', 'negative'],
    ['200000000', 'at most 100 km²'],
  ])('refuses %s and says why', (text, expectedReason) => {
    expect(readTargetArea(text, 'm')).toEqual({ ok: false, reason: expect.stringContaining(expectedReason) });
  });
});
