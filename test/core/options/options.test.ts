import { changeBetween } from '@basswood/core/compare';
import { evaluateOption } from '@basswood/core/kernel';
import {
  abbreviateOptionName,
  chooseComparisonPair,
  createCopyToOptionEdits,
  duplicateOption,
  suggestOptionName,
} from '@basswood/core/options';
import { listOptionVolumes, type Edit, type SceneDocument, type Volume } from '@basswood/core/records';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCampus, createTestVolume } from '../../support/buildings';
import { createDocument, createOption } from './scene-document';

const wall = createTestVolume({ id: 'wall', kind: 'wall', position: [5, 0, 0], size: [6, 0.2, 3] });
const door = createTestVolume({
  id: 'door',
  componentType: 'door',
  position: [1, 0, 0],
  size: [0.9, 0.2, 2.1],
  gluedTo: ['wall'],
  glueFace: 'y-',
});

function createSource(document: SceneDocument) {
  return {
    document,
    option: document.options.get('option-1')!,
    solid: evaluateOption(listOptionVolumes(document, 'option-1')),
  };
}

function duplicateFirstOption(document: SceneDocument, timestamp = '2027-06-01T00:00:00.000Z') {
  return duplicateOption(createSource(document), randomUUID, timestamp);
}

function listCreatedVolumes(edits: Edit[]): Volume[] {
  return edits.flatMap((edit) => (edit.op === 'create' && edit.entity === 'volume' ? edit.record : []));
}

describe('Duplicate as option', () => {
  it('gives volumes new ids, remaps their glue and keeps their lineage', () => {
    const { option, edits } = duplicateFirstOption(createDocument({ volumes: [door, wall] }));
    const [wallCopy, doorCopy] = listCreatedVolumes(edits);
    expect(wallCopy).toEqual({
      ...wall,
      id: expect.not.stringMatching('wall'),
      optionId: option.id,
      lineageId: 'wall',
    });
    expect(doorCopy).toMatchObject({ lineageId: 'door', gluedTo: [wallCopy.id], transform: door.transform });
  });

  it('names its parent and keeps its demolitions', () => {
    const { option } = duplicateFirstOption(
      createDocument({ options: [createOption('option-1', { demolishedIds: ['shed'] })] }),
    );
    expect(option).toMatchObject({ name: 'Option B', parentOptionId: 'option-1', demolishedIds: ['shed'] });
  });

  it('copies the strokes and references of that option only', () => {
    const strokes = [
      { id: 'own', optionId: 'option-1', width: 3 },
      { id: 'other', optionId: 'option-2' },
    ];
    const references = [
      { id: 'own', optionId: 'option-1', storagePath: 'file' },
      { id: 'shared', optionId: null },
    ];
    const { option, edits } = duplicateFirstOption(createDocument({ strokes, references }));
    const copiedFields = { id: expect.not.stringMatching('own'), optionId: option.id };
    expect(edits.slice(1)).toMatchObject([
      { entity: 'stroke', record: { ...copiedFields, width: 3 } },
      { entity: 'reference', record: { ...copiedFields, storagePath: 'file' } },
    ]);
  });

  it('dates the copy last even when the clock of the device is behind', () => {
    expect(duplicateFirstOption(createDocument({}), '2020-01-01T00:00:00.000Z').option.createdAt).toBe(
      '2027-01-01T00:00:00.001Z',
    );
  });

  it('copies the campus without any change', () => {
    const { volumes } = createCampus(1);
    const copies = listCreatedVolumes(duplicateFirstOption(createDocument({ volumes })).edits);
    expect(changeBetween(evaluateOption(volumes), evaluateOption(copies)).volumeChanges).toEqual([]);
  });
});

describe('Copy to option', () => {
  function copyToSecondOption(volumes: Volume[], volumeIds: string[]) {
    return listCreatedVolumes(
      createCopyToOptionEdits(createSource(createDocument({ volumes })), volumeIds, 'option-2', randomUUID),
    );
  }

  it('takes along what is glued to the selection, and keeps lineages', () => {
    expect(copyToSecondOption([wall, door], ['wall'])).toMatchObject([
      { optionId: 'option-2', lineageId: 'wall' },
      { optionId: 'option-2', lineageId: 'door' },
    ]);
  });

  it('starts a new lineage when the target already holds that volume', () => {
    const [copy] = copyToSecondOption(
      [wall, { ...wall, id: 'twin', lineageId: 'wall', optionId: 'option-2' }],
      ['wall'],
    );
    expect(copy.lineageId).toBe(copy.id);
  });
});

describe('option names', () => {
  const toOptions = (names: string[]) => names.map((name) => ({ name }));

  it.each([
    [['Existing'], 'Option B'],
    [['Option A', 'C · Terraces'], 'Option D'],
    [Array(26).fill('Study'), 'Option AA'],
  ])('suggests the next free letter (case %#)', (names, expectedName) => {
    expect(suggestOptionName(toOptions(names))).toBe(expectedName);
  });

  it.each([
    [['Option B'], 'B'],
    [['B · Tall tower'], 'B'],
    [['A tall tower'], 'A tall tower'],
    [['B · Tall', 'B · Low'], 'B · Tall'],
  ])('abbreviates the first of %j to %s', (names, expectedName) => {
    expect(abbreviateOptionName(names[0], toOptions(names))).toBe(expectedName);
  });
});

describe('the pair that Compare opens with', () => {
  const options = [
    createOption('a'),
    createOption('b', { parentOptionId: 'a' }),
    createOption('c', { parentOptionId: 'b' }),
    createOption('d'),
  ];

  it.each([
    ['c', 'b', 'c'],
    ['a', 'a', 'b'],
    ['d', 'a', 'd'],
  ])('from option %s is %s and %s', (optionId, beforeOptionId, afterOptionId) => {
    expect(chooseComparisonPair(options, optionId)).toEqual({ beforeOptionId, afterOptionId });
  });

  it('does not exist for a single option', () => {
    expect(chooseComparisonPair(options.slice(0, 1), 'a')).toBeNull();
  });
});
