import { readModel } from '@basswood/formats';
import { describe, expect, test } from 'vitest';
import { listTriangles, measureMeshArea, measureMeshVolume } from '../../support/mesh';
import { createPng, createTextFile, CUBE_OBJ } from '../../support/model-files';
import { toWorldMesh } from '../../support/model-measurements';
import { stubPhoneGlobals } from '../../support/phone-globals';

const L_SHAPE = [
  [2, 1],
  [1, 1],
  [1, 2],
  [0, 2],
  [0, 0],
  [2, 0],
];
const TEXTURED_OBJ =
  'mtllib My House.mtl\nv 0 0 0\nv 1 0 0\nv 0 1 0\nvt 0 0\nvt 1 0\nvt 0 1\nusemtl Old brick\nf 1/1 2/2 3/3';

function readObj(text: string, ...sideFiles) {
  return readModel([createTextFile('house.obj', text), ...sideFiles]);
}

function createMtl(statements: string, name = 'My House.mtl') {
  return createTextFile(name, `newmtl Old brick\n${statements}`);
}

stubPhoneGlobals();

describe('a concave face', () => {
  test.each([
    ['XY', ([u, v]) => [u, v, 0], [0, 0, 1]],
    ['YX', ([u, v]) => [v, u, 0], [0, 0, -1]],
    ['YZ', ([u, v]) => [5, u, v], [1, 0, 0]],
    ['XZ', ([u, v]) => [u, 5, v], [0, -1, 0]],
  ])('keeps its area and its side in the %s plane', async (_, toPoint, expectedNormal) => {
    const vertexLines = L_SHAPE.map((point) => `v ${toPoint(point).join(' ')}\n`).join('');
    const mesh = toWorldMesh((await readObj(`${vertexLines}f 1 2 3 4 5 6`)).object);
    expect(measureMeshArea(mesh)).toBe(3);
    for (const { areaNormal } of listTriangles(mesh))
      expect(areaNormal.map((value) => Math.sign(value) + 0)).toEqual(expectedNormal);
  });
});

test.each([
  ['plain text', CUBE_OBJ],
  ['a byte-order mark', `\uFEFF${CUBE_OBJ}`],
  ['CRLF', CUBE_OBJ.replaceAll('\n', '\r\n')],
  ['CR', CUBE_OBJ.replaceAll('\n', '\r')],
  ['a line wrapped with a backslash and CRLF', CUBE_OBJ.replace('f 5 6 7 8', 'f 5 6 \\\r\n7 8')],
  ['a comment that ends in a backslash', `# C:\\Projects\\\n${CUBE_OBJ}`],
  ['tabs and trailing comments', CUBE_OBJ.replaceAll(' ', '\t').replaceAll('\n', ' # note\n')],
  ['decimal commas', CUBE_OBJ.replaceAll('v 1', 'v 1,0')],
  ['negative indices', CUBE_OBJ.replace('f 5 6 7 8', 'f -4 -3 -2 -1')],
  ['normals', CUBE_OBJ.replace('f 5 6 7 8', 'vn 0 0 1\nf 5//1 6//1 7//1 8//1')],
  ['lines and points among its faces', `${CUBE_OBJ}l 1 7\np 2`],
])('a cube with %s is a closed unit cube', async (_, text) => {
  const { object, triangles, warnings } = await readObj(text);
  expect({ triangles, warnings }).toEqual({ triangles: 12, warnings: [] });
  expect(measureMeshVolume(toWorldMesh(object))).toBeCloseTo(1, 9);
});

test('wrapped lines, indices and the material carry through a long file', async () => {
  const faceLines = 'f 5 \\\r\n6 \\\r\n7 -1\r\n'.repeat(10_000);
  const { object, chunks } = await readObj(
    `usemtl Old brick\n${CUBE_OBJ}${faceLines}`,
    createMtl('Kd 1 0 0'),
  );
  expect(measureMeshArea(toWorldMesh(object))).toBe(10_006);
  expect(chunks.map(({ material }) => material.color)).toEqual([[1, 0, 0]]);
});

test('survey coordinates keep their millimetres', async () => {
  const { bounds } = await readObj(
    'v 25496123.001 6672456.002 0\nv 25496124.003 6672456.002 0\nv 25496123.001 6672457.004 0\nf 1 2 3',
  );
  expect(bounds.max[0]).toBeCloseTo(25496124.003, 4);
  expect(bounds.max[1]).toBeCloseTo(6672457.004, 4);
});

test("a cube's corners get one vertex for each face", async () => {
  const [{ normals }] = (await readObj(CUBE_OBJ)).chunks;
  expect(normals).toHaveLength(24 * 3);
  expect(normals.every(Number.isInteger)).toBe(true);
});

test.each(['1 0 0', '255 0 0'])('the vertex color %s is red', async (color) => {
  const [{ colors }] = (await readObj(CUBE_OBJ.replace(/^v .*/gm, `$& ${color}`))).chunks;
  expect([...colors.subarray(0, 4)]).toEqual([255, 0, 0, 255]);
});

describe('materials', () => {
  test.each([
    'map_Kd brick wall.png',
    'map_Kd\tC:\\Users\\Ada\\Textures\\Brick Wall.PNG',
    'map_Kd -s 2 2 -clamp on "./maps/brick%20wall.png"',
  ])('%s finds the picked texture', async (statement) => {
    const { chunks, warnings } = await readObj(TEXTURED_OBJ, createMtl(statement), {
      name: 'brick wall.png',
      bytes: createPng(4, 2),
    });
    expect(warnings).toEqual([]);
    expect(chunks[0].material.texture.image).toMatchObject({ width: 4, height: 2 });
  });

  test('the origin of texture coordinates is the bottom left of the image', async () => {
    const { chunks } = await readObj(TEXTURED_OBJ, createMtl('map_Kd a.png'), {
      name: 'a.png',
      bytes: createPng(1, 1),
    });
    expect([...chunks[0].uvs]).toEqual([0, 1, 1, 1, 0, 0]);
  });

  test('upper-case extensions are recognized', async () => {
    const { chunks } = await readModel([
      createTextFile('HOUSE.OBJ', TEXTURED_OBJ),
      createMtl('Kd 1 0 0\r\nd 0.5', 'MY HOUSE.MTL'),
    ]);
    expect(chunks[0].material).toMatchObject({ color: [1, 0, 0], opacity: 0.5 });
  });

  test('a renamed materials file is used', async () => {
    const { chunks } = await readObj(TEXTURED_OBJ, createMtl('Kd 0 1 0', 'renamed.mtl'));
    expect(chunks[0].material.color).toEqual([0, 1, 0]);
  });

  test('a material applies only to the faces after it', async () => {
    const { chunks } = await readObj(
      CUBE_OBJ.replace('f 4 1', 'usemtl Old brick\nf 4 1'),
      createMtl('Kd 1 0 0'),
    );
    expect(chunks.map(({ indices }) => indices.length / 3)).toEqual([10, 2]);
  });

  test('a missing texture leaves the color, with a warning', async () => {
    const { chunks, warnings } = await readObj(TEXTURED_OBJ, createMtl('Kd 1 0 0\nmap_Kd maps/brick.jpg'));
    expect(chunks[0].material).toMatchObject({ color: [1, 0, 0], texture: undefined });
    expect(warnings).toEqual(['The texture “brick.jpg” is missing, so its surfaces are untextured.']);
  });

  test('a missing materials file gives a warning', async () => {
    expect((await readObj(TEXTURED_OBJ)).warnings).toEqual([
      expect.stringContaining('“My House.mtl” is missing'),
    ]);
  });
});

test.each([
  [
    'curves and no faces',
    'v 0 0 0\nv 1 1 0\ncstype bspline\ncurv 0 1 1 2\nend',
    'This file has no surfaces.',
  ],
  ['nothing in it', '', 'Could not read file.'],
  ['a web page in it', '<html>Sign in to download</html>', 'Could not read file.'],
  [
    'an index past its vertices',
    `${CUBE_OBJ}f 1 2 9`,
    'Could not read file. Line 15 uses a vertex that does not exist.',
  ],
  [
    'a vertex that is not a number',
    'v 0 nan 0',
    'Could not read file. Line 1 has a vertex without three numbers.',
  ],
  ['too many triangles', `${CUBE_OBJ}f${' 1'.repeat(500_000)}`, 'more than the limit of 500,000 triangles'],
])('a file with %s is refused', async (_, text, message) => {
  await expect(readObj(text)).rejects.toThrow(message);
});
