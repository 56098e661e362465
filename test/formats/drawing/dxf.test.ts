import { measureSignedArea } from '@basswood/core/math';
import { MAP_CREDIT } from '@basswood/core/site';
import { writeDxf } from '@basswood/formats/drawing';
import DxfParser from 'dxf-parser';
import { describe, expect, it } from 'vitest';
import { createBlock, createDoor, createRoomWalls, createShaft } from '../../core/section/fixtures';
import { createTestVolume } from '../../support/buildings';
import { drawVolumes } from './fixtures';

const INSUNITS = { feet: 2, metres: 6 };

function parseDrawing(...parameters: Parameters<typeof drawVolumes>) {
  return new DxfParser().parseSync(writeDxf(drawVolumes(...parameters)));
}

function listEntities(file, layer, type) {
  return file.entities.filter((entity) => entity.layer === layer && entity.type === type);
}

function listClosedAreas(file, layer) {
  return listEntities(file, layer, 'LWPOLYLINE')
    .filter((polyline) => polyline.shape)
    .map(({ vertices }) => Number(measureSignedArea(vertices.map(({ x, y }) => [x, y])).toFixed(2)));
}

function listTitleLines(file) {
  return listEntities(file, 'TITLE', 'TEXT').map(({ text }) => text);
}

describe('writeDxf', () => {
  it('writes the cut as closed polylines in metres', () => {
    const file = parseDrawing([createBlock(), createShaft()]);
    expect(file.header.$INSUNITS).toBe(INSUNITS.metres);
    expect(listClosedAreas(file, 'CUT-OUTLINE')).toEqual([100, -16]);
  });

  it('writes a scene in feet in feet', () => {
    const file = parseDrawing([createBlock()], { scene: { units: 'ft' } });
    expect(file.header.$INSUNITS).toBe(INSUNITS.feet);
    expect(listClosedAreas(file, 'CUT-OUTLINE')).toEqual([1076.39]);
  });

  it('declares the layer of every entity', () => {
    const file = parseDrawing([...createRoomWalls(), createDoor()]);
    const namedLayers = Object.keys(file.tables.layer.layers).filter((name) => name !== '0');
    expect(namedLayers).toEqual(expect.arrayContaining(file.entities.map(({ layer }) => layer)));
  });

  it('outlines each room', () => {
    expect(listClosedAreas(parseDrawing([...createRoomWalls(), createDoor()]), 'ROOMS')).toEqual([10.64]);
  });

  it('draws a door swing as a quarter circle about its hinge', () => {
    const [arc] = listEntities(parseDrawing([...createRoomWalls(), createDoor()]), 'DOOR-SWINGS', 'ARC');
    expect(arc).toMatchObject({
      center: { x: 1.05, y: -0.1 },
      radius: 0.8,
      startAngle: expect.closeTo(1.5 * Math.PI),
      endAngle: 0,
    });
  });

  it.each([
    ['<b>A</b>', '<b>A</b>'],
    ['Töölö 100%', 'Töölö 100%'],
    ['%%u', '%%%%%%u'],
    ['A^J', 'A^ J'],
  ])('writes the option name %s as literal text', (name, expectedText) => {
    expect(listTitleLines(parseDrawing([createBlock()], { option: { name } }))).toContain(expectedText);
  });

  it('writes the map credit', () => {
    const neighbor = createTestVolume({ kind: 'context', position: [11, 0, 0], size: [5, 5, 5] });
    expect(listTitleLines(parseDrawing([createBlock(), neighbor]))).toContain(MAP_CREDIT);
  });
});
