import { randomUUID } from 'node:crypto';
import { evaluateOption } from '@basswood/core/kernel';
import { createTransform, multiplyTransforms } from '@basswood/core/math';
import { DEFAULT_PROGRAM_TYPES } from '@basswood/core/records';
import { completeTask } from '@basswood/core/tasks';
import { computeCoordinateBounds } from '@basswood/formats/geometry';
import { convertPush, listRevisionObjects, pushPayloadSchema } from '@basswood/formats/revision';
import { BoxGeometry, CylinderGeometry, Matrix4, SphereGeometry } from 'three';
import { describe, expect, test } from 'vitest';
import {
  createFlat,
  createRandom,
  createRectangle,
  createTestVolume,
  createTilt,
} from '../../support/buildings';
import { translateVolume } from '../../support/massing-edits';
import { createAsymmetricModel, matchLengths, summarizeVolumes } from '../../support/plugin-model';

const MODEL = createAsymmetricModel();

/** Returns `volumes` as a host with float32 vertices would push them. */
function listHostObjects(volumes, sourceRevision = 0) {
  return completeTask(listRevisionObjects(volumes, [])).map((object) => ({
    ...object,
    vertices: object.vertices.map(Math.fround),
    sourceId: object.id,
    sourceRevision,
  }));
}

function pushObjects(objects, sources = [MODEL]) {
  return completeTask(
    convertPush(pushPayloadSchema.parse({ schema: 1, host: 'Rhino', objects }), {
      sources: new Map(sources.map((volumes, index) => [index + 1, evaluateOption(volumes)])),
      programTypes: DEFAULT_PROGRAM_TYPES,
      createId: randomUUID,
      updatedBy: 'user',
      updatedAt: '2025-01-01T00:00:00.000Z',
    }),
  );
}

function editModel(id, edit) {
  return MODEL.map((volume) => (volume.id === id ? edit(volume) : volume));
}

function expectSameSolidVolume(volumes, expectedVolumes) {
  expect(evaluateOption(volumes).measureVolume()).toBeCloseTo(
    evaluateOption(expectedVolumes).measureVolume(),
    3,
  );
}

describe('pulled objects', () => {
  test.each([
    ['the asymmetric model', MODEL],
    ['a flat', createFlat(3).volumes],
  ])('%s comes back unchanged', (_label, model) => {
    const { volumes } = pushObjects(listHostObjects(model, 1), [model]);
    expect(summarizeVolumes(volumes)).toEqual(summarizeVolumes(model, matchLengths));
  });

  test('a deleted door leaves its opening as a cut', () => {
    const { volumes } = pushObjects(listHostObjects(MODEL, 1).filter(({ id }) => id !== 'door'));
    expect(summarizeVolumes(volumes).door).toMatchObject({ label: 'Cut', hostId: 'wall' });
  });

  test('a wall that moved with its door keeps its cuts and glue', () => {
    const moved = editModel('wall', (wall) => translateVolume(wall, [0.5, -1, 0]));
    expect(summarizeVolumes(pushObjects(listHostObjects(moved, 1)).volumes)).toEqual(
      summarizeVolumes(moved, matchLengths),
    );
  });

  test('an opening that slid by 3 mm is not restored to its old position', () => {
    const edited = editModel('hatch', (hatch) => translateVolume(hatch, [0.003, 0, 0]));
    const summaries = Object.values(summarizeVolumes(pushObjects(listHostObjects(edited, 1)).volumes));
    expect(summaries).toContainEqual(summarizeVolumes(edited, matchLengths).hatch);
  });

  test('a resized mass keeps its name, program and lineage', () => {
    const tower = createTestVolume({ id: 'tower', position: [-12, 3, 0], size: [6, 5, 21] });
    expect(pushObjects(listHostObjects([tower], 1)).volumes).toMatchObject([
      { name: 'Tower', programType: 'Office', floorHeight: 4, lineageId: 'tower', dims: { z: 21 } },
    ]);
  });

  test('a copy gets a lineage of its own', () => {
    const copies = listHostObjects(
      editModel('sofa', (sofa) => translateVolume(sofa, [4, 0, 0])),
      1,
    );
    const { volumes } = pushObjects([...listHostObjects(MODEL, 1), copies.find(({ id }) => id === 'sofa')]);
    const [original, copy] = volumes.filter(({ componentType }) => componentType === 'furniture-sofa');
    expect([original.lineageId, copy.lineageId]).toEqual(['sofa', copy.id]);
  });

  test.each([
    ['drawn in the host', 0],
    ['pulled from another revision', 2],
  ])('a restored cut spares a volume %s', (_label, sourceRevision) => {
    const plinth = createTestVolume({ position: [-10.5, 2.5, 2] });
    const { volumes } = pushObjects(
      [...listHostObjects(MODEL, 1), ...listHostObjects([plinth], sourceRevision)],
      [MODEL, [plinth]],
    );
    expectSameSolidVolume(volumes, [...MODEL, { ...plinth, nesting: 1 }]);
  });
});

describe('new objects', () => {
  const hintedWall = { ...listHostObjects(MODEL).find(({ id }) => id === 'wall'), hint: 'wall' };

  test('a hinted wall becomes a wall with a glued cut for each opening', () => {
    const [wall, ...cuts] = pushObjects([hintedWall]).volumes;
    expect([wall.kind, ...Object.values(wall.dims)]).toEqual(['wall', ...matchLengths([7, 0.25, 2.8])]);
    expect(cuts).toMatchObject(Array(2).fill({ csgOp: 'subtract', gluedTo: [wall.id] }));
  });

  test("a wall's openings do not cut what passes through them", () => {
    const duct = createTestVolume({
      gluedTo: ['wall'],
      glueFace: 'y-',
      position: [4.2, -1, 1.2],
      size: [0.5, 3, 0.5],
      nesting: 1,
    });
    const model = [...MODEL.slice(0, 3), duct];
    expectSameSolidVolume(
      pushObjects([listHostObjects(model).find(({ id }) => id === duct.id), hintedWall]).volumes,
      model,
    );
  });

  test('tilted, concave and holed prisms up to 2 km out keep their bounds within 1 mm', () => {
    const random = createRandom(11);
    const prisms = Array.from({ length: 72 }, (_, index) => {
      const cornerCount = 6 + (index % 12);
      const profile = Array.from({ length: cornerCount }, (_, corner) => {
        const [radius, angle] = [random.range(3, 15), (2 * Math.PI * corner) / cornerCount];
        return [radius * Math.cos(angle), radius * Math.sin(angle)];
      });
      const placement = createTransform(
        [random.range(-2000, 2000), random.range(-2000, 2000), 0],
        random.range(0, 6),
      );
      return createTestVolume({
        profile,
        holes: index % 2 ? [createRectangle(-1, -1, 2, 1.5)] : [],
        size: [0, 0, random.range(0.3, 6) ** 2],
        transform: multiplyTransforms(placement, createTilt(index % 3 ? random.range(0, 3) : 0)),
      });
    });
    const objects = listHostObjects(prisms);
    const recognized = evaluateOption(pushObjects(objects).volumes).listPlacedVolumes();

    expect(recognized).toHaveLength(prisms.length);
    const errors = recognized.flatMap(({ bounds }, index) => {
      const expected = computeCoordinateBounds(objects[index].vertices);
      return ['min', 'max'].flatMap((side) =>
        bounds[side].map((value, axis) => Math.abs(value - expected[side][axis])),
      );
    });
    expect(Math.max(...errors)).toBeLessThan(1e-3);
  });

  test('a panel of exactly the minimum thickness survives float32 rounding', () => {
    const panel = createTestVolume({ position: [100.3, 0, 0], size: [0.05, 2, 1] });
    expect(pushObjects(listHostObjects([panel])).volumes).toMatchObject([{ kind: 'box', dims: { x: 0.05 } }]);
  });

  test.each([
    ['a sphere', new SphereGeometry(2)],
    ['a taper', new CylinderGeometry(2, 2.01, 3, 4)],
    ['an open tube', new CylinderGeometry(2, 2, 3, 12, 1, true)],
    ['a half cylinder without its flat side', new CylinderGeometry(2, 2, 3, 12, 1, false, 0, Math.PI)],
    [
      'a finely divided leaning column',
      new CylinderGeometry(1, 1, 3, 5, 100).applyMatrix4(new Matrix4().makeShear(0, 0, 0.01, 0, 0, 0)),
    ],
    ['a sheet below the minimum thickness', new BoxGeometry(2, 3, 0.02)],
    ['a point', new BoxGeometry(0, 0, 0)],
  ])('%s stays a mesh', (_label, geometry) => {
    const mesh = { vertices: [...geometry.attributes.position.array], triangles: [...geometry.index.array] };
    expect(pushObjects([mesh])).toMatchObject({ volumes: [], objects: [{ kind: 'mesh', ...mesh }] });
  });

  test('a long name with line breaks is shortened, not refused', () => {
    const [box] = listHostObjects([createTestVolume()]);
    const [{ name }] = pushObjects([{ ...box, name: `Plant\r\nroom ${'x'.repeat(200)}` }]).volumes;
    expect(name).toMatch(/^Plant room x{68}$/);
  });
});

test('a volume that is listed long before its host is published where it is glued', () => {
  const [wall, door] = MODEL;
  const fillers = Array.from({ length: 120 }, (_, index) =>
    createTestVolume({ position: [2 * index, 50, 0] }),
  );
  const findWallAndDoor = (volumes) =>
    ['wall', 'door'].map((id) => listHostObjects(volumes).find((object) => object.id === id));
  expect(findWallAndDoor([door, ...fillers, wall])).toEqual(findWallAndDoor([wall, door]));
});
