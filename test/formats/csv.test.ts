import { evaluateOption } from '@basswood/core/kernel';
import { programOf } from '@basswood/core/program';
import { DEFAULT_PROGRAM_TYPES, type Volume } from '@basswood/core/records';
import { writeFloorScheduleCsv, writeProgramCsv } from '@basswood/formats/csv';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createOption } from '../core/options/scene-document';
import { createBlock, createCut } from '../core/program/massings';

const programTypes = [{ ...DEFAULT_PROGRAM_TYPES[1], targetArea: 400 }];
const passage = createCut([3, 0, 0], [4, 10, 3]);

function writeRows(
  writeFile: typeof writeProgramCsv,
  volumes: Volume[],
  { name = 'Option A', units = 'm' as 'm' | 'ft' } = {},
) {
  const optionPrograms = [
    { option: createOption('option-1', { name }), program: programOf(evaluateOption(volumes)) },
  ];
  const text = writeFile(optionPrograms, { programTypes, units });
  return Papa.parse<string[]>(text, { skipEmptyLines: true }).data;
}

describe('the CSV by type', () => {
  it('lists each type against its target, then the total and the unassigned area', () => {
    const untyped = createBlock({ position: [20, 0, 0], size: [5, 5, 3], programType: null });
    expect(writeRows(writeProgramCsv, [createBlock(), passage, untyped]).map((row) => row.join('|'))).toEqual(
      [
        'Option|Type|Floors|Footprint × floors (m²)|Sloping sides (m²)|Cuts (m²)|Overlap (m²)|Area (m²)|Target (m²)|Difference (m²)',
        'Option A|Office|3|300|0|40|0|260|400|-140',
        'Option A|Total|3|300|0|40|0|260|400|-140',
        'Option A|Unassigned|1|25|0|0|0|25||',
      ],
    );
  });

  it('uses square feet in a scene in feet', () => {
    const [header, office] = writeRows(writeProgramCsv, [createBlock()], { units: 'ft' });
    expect(office[header.indexOf('Area (ft²)')]).toBe('3229.17');
  });

  it.each(['=1+1', '+cmd', '-2+3', '@SUM(A1)', '1/2', '007'])(
    'keeps a spreadsheet from evaluating the name %s',
    (name) => {
      const rows = writeRows(writeProgramCsv, [createBlock({ programType: name })], { name });
      expect(rows[2].slice(0, 2)).toEqual([`'${name}`, `'${name}`]);
    },
  );

  it.each(['<b>A</b>', 'Tall, "slim"; tower', 'Töölö 塔', '2 towers'])(
    'writes the name %s unchanged',
    (name) => {
      expect(writeRows(writeProgramCsv, [createBlock()], { name })[1][0]).toBe(name);
    },
  );

  it('starts with a byte order mark, so that Excel reads UTF-8', () => {
    expect(writeProgramCsv([], { units: 'm', programTypes: [] })).toMatch(/^\uFEFFOption,/);
  });
});

describe('the CSV by floor', () => {
  it('has a row for each floor with its level and deductions', () => {
    const rows = writeRows(writeFloorScheduleCsv, [createBlock({ name: 'Tower' }), passage]);
    expect(rows.slice(1).map((row) => row.join('|'))).toEqual([
      'Option A|Office|Tower|1|0|100|0|40|0|60',
      'Option A|Office|Tower|2|3|100|0|0|0|100',
      'Option A|Office|Tower|3|6|100|0|0|0|100',
    ]);
  });
});
