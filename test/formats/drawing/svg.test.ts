import { MAP_CREDIT } from '@basswood/core/site';
import { DRAWING_SCALES, suggestScale, writeSvg } from '@basswood/formats/drawing';
import { DOMParser } from '@xmldom/xmldom';
import { describe, expect, it } from 'vitest';
import { createBlock, createDoor, createRoomWalls, createWall } from '../../core/section/fixtures';
import { createTestVolume } from '../../support/buildings';
import { drawVolumes } from './fixtures';

function parseSheet(drawing, ratio = 100) {
  const scale = DRAWING_SCALES[drawing.units].find((candidate) => candidate.ratio === ratio);
  return new DOMParser().parseFromString(writeSvg(drawing, scale), 'image/svg+xml');
}

function listTexts(sheet, groupId) {
  return Array.from<{ textContent: string }>(sheet.getElementById(groupId).getElementsByTagName('text')).map(
    (text) => text.textContent,
  );
}

/** Returns the printed width of the cut in millimetres. */
function measurePrintedWidth(sheet) {
  const root = sheet.documentElement;
  const [, widthInMillimetres] = /^([\d.]+)mm$/.exec(root.getAttribute('width'));
  const millimetresPerUnit = Number(widthInMillimetres) / Number(root.getAttribute('viewBox').split(' ')[2]);
  const xs = [
    ...sheet
      .getElementById('solid-outline')
      .getAttribute('d')
      .matchAll(/[ML]([\d.]+)/g),
  ].map(([, x]) => Number(x));
  return (Math.max(...xs) - Math.min(...xs)) * millimetresPerUnit;
}

describe('writeSvg', () => {
  const wall = createWall({ size: [10, 0.2, 3] });

  it.each([
    [50, 200],
    [100, 100],
    [200, 50],
    [500, 20],
  ])('prints a 10 m wall at 1:%d as %d mm', (ratio, expectedWidth) => {
    expect(measurePrintedWidth(parseSheet(drawVolumes([wall]), ratio))).toBeCloseTo(expectedWidth, 2);
  });

  it('prints a 40 ft wall at a quarter inch to the foot as 10 in', () => {
    const drawing = drawVolumes([createWall({ size: [12.192, 0.2, 3] })], { scene: { units: 'ft' } });
    expect(measurePrintedWidth(parseSheet(drawing, 48))).toBeCloseTo(254, 2);
  });

  it('keeps the scale of a drawing that is larger than any standard paper', () => {
    expect(measurePrintedWidth(parseSheet(drawVolumes([createWall({ size: [300, 0.2, 3] })])))).toBeCloseTo(
      3000,
      2,
    );
  });

  it('draws a scale bar as long as its label says', () => {
    const sheet = parseSheet(drawVolumes([wall]));
    const segments = Array.from(sheet.getElementById('scale-bar').getElementsByTagName('rect'));
    expect(listTexts(sheet, 'title-block')).toContain('5 m');
    expect(segments.reduce((sum, segment) => sum + Number(segment.getAttribute('width')), 0)).toBeCloseTo(
      50,
      2,
    );
  });

  it('keeps markup in names as text', () => {
    const sheet = parseSheet(
      drawVolumes([wall], { scene: { name: 'Smith & "Sons"' }, option: { name: '<b>A</b>' } }),
    );
    expect(listTexts(sheet, 'title-block')).toEqual(expect.arrayContaining(['Smith & "Sons"', '<b>A</b>']));
    expect(sheet.getElementsByTagName('b')).toHaveLength(0);
  });

  it('turns the north mark with the scene', () => {
    const sheet = parseSheet(drawVolumes([wall], { scene: { northAngle: 30 } }));
    expect(sheet.getElementById('north-mark').getAttribute('transform')).toContain('rotate(30)');
  });

  it('labels a room with its name and area', () => {
    const drawing = drawVolumes(createRoomWalls(), {
      option: { roomNames: [{ id: 'a', name: 'Study', point: [1, 1, 1.2] }] },
    });
    expect(listTexts(parseSheet(drawing), 'room-labels')).toEqual(['Study', '10.6 m²']);
  });

  it('draws the swing of a door', () => {
    const sheet = parseSheet(drawVolumes([...createRoomWalls(), createDoor()]));
    expect(sheet.getElementById('door-swings').getElementsByTagName('path')[0].getAttribute('d')).toContain(
      'A8 8 ',
    );
  });

  it('marks the levels of a vertical section', () => {
    const sheet = parseSheet(drawVolumes([createBlock()], { placement: { axis: 'y', offset: 5 } }));
    expect(listTexts(sheet, 'levels')).toEqual(['±0.00', '+3.00', '+6.00', '+9.00']);
  });

  it('prints the map credit', () => {
    const neighbor = createTestVolume({ kind: 'context', position: [0, 1, 0], size: [5, 5, 5] });
    expect(listTexts(parseSheet(drawVolumes([wall, neighbor])), 'title-block')).toContain(MAP_CREDIT);
  });
});

describe('suggestScale', () => {
  it.each([
    [12, 50],
    [30, 100],
    [60, 200],
    [900, 500],
  ])('draws a plan %d m long at 1:%d', (length, expectedRatio) => {
    expect(suggestScale({ min: [0, 0], max: [length, 9] }, 'm').ratio).toBe(expectedRatio);
  });
});
