import { fitImageSize, getDisplaySize, listCornerUvs, readImage, removeExif } from '@basswood/formats/image';
import { expect, test } from 'vitest';
import { createPng } from '../support/model-files';

/** Returns the header of a 40 × 30 JPEG, with an EXIF segment that holds only the orientation. */
function createJpegHeader(orientation: number) {
  const exif = `ffe1 0022 457869660000 4d4d002a00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`;
  return new Uint8Array(
    Buffer.from(`ffd8 ${exif} ffc0 000b 08 001e 0028 01 011100 ffda 0000`.replaceAll(' ', ''), 'hex'),
  );
}

// As the EXIF standard defines them: where the stored image's first row and first column appear.
test.each([
  [1, 'top', 'left'],
  [2, 'top', 'right'],
  [3, 'bottom', 'right'],
  [4, 'bottom', 'left'],
  [5, 'left', 'top'],
  [6, 'right', 'top'],
  [7, 'right', 'bottom'],
  [8, 'left', 'bottom'],
])('orientation %i shows row 0 at the %s and column 0 at the %s', (orientation, rowSide, columnSide) => {
  const [bottomLeft, bottomRight, topRight, topLeft] = listCornerUvs(
    readImage(createJpegHeader(orientation)).value,
  );
  const sides = {
    top: [topLeft, topRight],
    bottom: [bottomLeft, bottomRight],
    left: [topLeft, bottomLeft],
    right: [topRight, bottomRight],
  };
  expect(sides[rowSide].map(([, v]) => v)).toEqual([0, 0]);
  expect(sides[columnSide].map(([u]) => u)).toEqual([0, 0]);
});

test('a quarter turn swaps the width and height', () => {
  expect(getDisplaySize(readImage(createJpegHeader(6)).value)).toEqual({ width: 30, height: 40 });
});

test('the decoder gets no orientation to apply a second time', () => {
  const bytes = removeExif(readImage(createJpegHeader(6)).value);
  expect(readImage(bytes).value).toMatchObject({ width: 40, height: 30, orientation: 1 });
});

test('an image over 100 megapixels is refused from its header', () => {
  const bytes = Buffer.from(createPng(1, 1));
  bytes.writeUInt32BE(12_000, 16);
  bytes.writeUInt32BE(10_000, 20);
  expect(readImage(bytes)).toEqual({ ok: false, reason: 'This image has 120 megapixels. The limit is 100.' });
});

test.each(['', 'GIF89a\x01\x00\x01\x00', '%PDF-1.7'])('%j is not an image to import', (text) => {
  expect(readImage(new TextEncoder().encode(text)).reason).toMatch(/^Could not read file/);
});

test('an image is reduced in proportion, and never enlarged', () => {
  expect(fitImageSize({ width: 10_000, height: 5000 }, 4096)).toEqual({ width: 4096, height: 2048 });
  expect(fitImageSize({ width: 300, height: 200 }, 4096)).toEqual({ width: 300, height: 200 });
});
