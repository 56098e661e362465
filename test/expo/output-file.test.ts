import { expect, test } from 'vitest';
import { toSafeFileName } from '~/lib/output-file';

test.each([
  ['Töölö – plan.svg', 'Töölö – plan.svg'],
  ['<b>A</b>.csv', '-b-A--b-.csv'],
  ['../../notes.obj', '-..-notes.obj'],
  ['Plan 1:100.dxf', 'Plan 1-100.dxf'],
  ['....glb', 'Basswood.glb'],
])('"%s" is saved as "%s"', (name, expected) => {
  expect(toSafeFileName(name)).toBe(expected);
});

test('a long name keeps its extension and fits in 255 bytes', () => {
  const fileName = toSafeFileName(`${'図'.repeat(200)}.gltf`);
  expect(fileName).toMatch(/^図+\.gltf$/);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('truncation does not split a surrogate pair', () => {
  expect(toSafeFileName(`a${'🏠'.repeat(60)}.obj`)).toBe(`a${'🏠'.repeat(39)}.obj`);
});
