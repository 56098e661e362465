import { formatArea, formatLength, formatSignedNumber, parseLength, readLength } from '@basswood/core/units';
import { describe, expect, it } from 'vitest';

describe('parseLength', () => {
  it.each([
    ['3.45', 3.45],
    ['3,45', 3.45],
    ['345 cm', 3.45],
    ['3450mm', 3.45],
    [' 3.45 M ', 3.45],
    ['3 m 45 cm', 3.45],
    ['３．４５', 3.45],
    ['.5', 0.5],
    ['0,125', 0.125],
    ['−16', -16],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1\u00a0200 mm', 1.2],
    [`11'4"`, 3.4544],
    ['11’4”', 3.4544],
    [`11'-4"`, 3.4544],
    [`11' 4`, 3.4544],
    ["11'4''", 3.4544],
    ['11 ft. 4 in.', 3.4544],
    ['11 ft 4 1/2 in', 3.4671],
    ['11′ 4½″', 3.4671],
    [`11'-4-1/2"`, 3.4671],
    ['1/2"', 0.0127],
  ])('reads %s as %d m', (text, expected) => {
    expect(parseLength(text, 'm')).toBe(expected);
  });

  it('reads a bare number in the units of the scene', () => {
    expect(parseLength('10', 'ft')).toBe(3.048);
  });

  it.each(['', 'abc', '3..4', '3 4', '1/0', '3 kg', `4" 11'`, '3 m 4', '1e3', '3-4', '--3'])(
    'refuses "%s"',
    (text) => {
      expect(parseLength(text, 'm')).toBeNull();
    },
  );

  it('names both readings of an ambiguous comma', () => {
    expect(readLength('1,200', 'm')).toEqual({
      ok: false,
      reason: '1,200 could mean 1200 or 1.2. Type one of those.',
    });
  });
});

describe('formatting', () => {
  it.each([
    [24, 'm'],
    [1200, 'm'],
    [-3.455, 'm'],
    [3.4671, 'ft'],
    [-0.3048, 'ft'],
  ])('writes %d m in %s so that it parses back', (metres, units) => {
    expect(parseLength(formatLength(metres, units), units)).toBe(metres);
  });

  it('shows 300 m² as 3,229 ft²', () => {
    expect(formatArea(300, 'ft')).toBe('3,229 ft²');
  });

  it('gives no sign to a difference that rounds to zero', () => {
    expect([0.2, -0.2, 480, -272].map((value) => formatSignedNumber(value))).toEqual([
      '0',
      '0',
      '+480',
      '−272',
    ]);
  });
});
