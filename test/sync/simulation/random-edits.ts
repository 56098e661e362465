import { createTransform } from '@basswood/core/math';
import type { Edit, SceneDocument, Volume } from '@basswood/core/records';
import type { Random } from '../../support/buildings';
import {
  createDoor,
  createOption,
  createVolume,
  deleteOption,
  deleteVolume,
  updateVolume,
} from '../support/edits';

interface EditInput {
  document: SceneDocument;
  random: Random;
  optionId: string;
  volume: Volume;
  /** Unique to this edit, so that each written value identifies its author. */
  step: number;
}

function listWithDescendants(document: SceneDocument, id: string): string[] {
  const children = [...document.volumes.values()].filter(({ gluedTo }) => gluedTo[0] === id);
  return [id, ...children.flatMap((child) => listWithDescendants(document, child.id))];
}

const getUniqueTransform = (step: number) => createTransform([step / 8, 0, 0]);

const drawBox = ({ optionId, step }: EditInput) => [
  createVolume(`v${step}`, { optionId, transform: getUniqueTransform(step) }),
];

const moveVolume = ({ volume, step }: EditInput) => [
  updateVolume(volume.id, { transform: getUniqueTransform(step) }),
];

function glueVolume({ document, random, volume, step }: EditInput): Edit[] {
  const host = random.pick(
    [...document.volumes.values()].filter(({ optionId }) => optionId === volume.optionId),
  );
  return [
    updateVolume(volume.id, { gluedTo: [host.id], glueFace: 'z+', transform: getUniqueTransform(step) }),
  ];
}

function duplicateOption({ document, optionId, step }: EditInput): Edit[] {
  const volumes = [...document.volumes.values()].filter((volume) => volume.optionId === optionId);
  if (document.options.size >= 3) return [deleteOption(optionId)];
  const copies = volumes.map(({ id, gluedTo, ...fields }) => {
    const copyFields = {
      optionId: `o${step}`,
      name: `${id}c${step}`,
      gluedTo: gluedTo.map((hostId) => `${hostId}c${step}`),
    };
    return createVolume(`${id}c${step}`, { ...fields, ...copyFields });
  });
  return [createOption(document.scene.id, `o${step}`), ...copies];
}

function setTargetArea({ document, random, step }: EditInput): Edit[] {
  const target = random.pick(document.scene.programTypes);
  const programTypes = document.scene.programTypes.map((type) =>
    type === target ? { ...type, targetArea: step } : type,
  );
  return [{ op: 'update', entity: 'scene', fields: { programTypes } }];
}

function drawStroke({ optionId, step }: EditInput): Edit[] {
  const points: [number, number, number][] = [
    [0, 0, 0],
    [1, 0, 0],
  ];
  return [
    {
      op: 'create',
      entity: 'stroke',
      record: { id: `s${step}`, optionId, points, color: '#000000', width: 2 },
    },
  ];
}

const WEIGHTED_EDITS: [number, (input: EditInput) => Edit[]][] = [
  [10, drawBox],
  [20, moveVolume],
  [
    6,
    (input) => [
      ...moveVolume(input),
      ...moveVolume({ ...input, volume: input.random.pick([...input.document.volumes.values()]) }),
    ],
  ],
  [10, ({ volume, step }) => [updateVolume(volume.id, { dims: { ...volume.dims, z: 2 + step / 1e5 } })]],
  [8, ({ volume, step }) => [updateVolume(volume.id, { programType: `Type ${step}` })]],
  [4, ({ volume, step }) => [updateVolume(volume.id, { floorHeight: 3 + step / 1e5 })]],
  [6, ({ volume, step }) => [createDoor(`v${step}`, volume.id, { optionId: volume.optionId })]],
  [6, glueVolume],
  [8, ({ document, volume }) => listWithDescendants(document, volume.id).map(deleteVolume)],
  [1, duplicateOption],
  [2, ({ optionId }) => [deleteOption(optionId)]],
  [
    2,
    ({ optionId, step }) => [
      { op: 'update', entity: 'option', id: optionId, fields: { name: `${optionId} ${step}` } },
    ],
  ],
  [4, setTargetArea],
  [2, drawStroke],
];
const EDIT_FACTORIES = WEIGHTED_EDITS.flatMap(([weight, createEdits]) =>
  Array.from({ length: weight }, () => createEdits),
);

export function createRandomEdits(document: SceneDocument, random: Random, step: number): Edit[] {
  const volume = random.pick([...document.volumes.values()]);
  const input = { document, random, step, volume, optionId: random.pick([...document.options.keys()]) };
  return volume ? random.pick(EDIT_FACTORIES)(input) : drawBox(input);
}
