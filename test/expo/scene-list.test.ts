import { describe, expect, test } from 'vitest';
import { formatUpdatedTime } from '~/features/scenes/format-updated-time';
import { searchScenes } from '~/features/scenes/search-scenes';

describe('formatUpdatedTime', () => {
  const now = new Date('2027-01-08T10:30');

  test.each([
    ['2027-01-08T10:35', 'just now'],
    ['2027-01-08T10:29:30', 'just now'],
    ['2027-01-08T10:28', '2 min ago'],
    ['2027-01-08T07:00', '3 h ago'],
    ['2027-01-07T23:00', 'yesterday'],
    ['2027-01-04T12:00', '4 Jan'],
    ['2026-12-24T12:00', '24 Dec 2026'],
  ])('formats %s as "%s"', (updatedAt, expected) => {
    expect(formatUpdatedTime(new Date(updatedAt), now)).toBe(expected);
  });
});

describe('searchScenes', () => {
  const scenes = [{ name: 'Töölö library' }, { name: 'Linden Yard (phase 2)' }];

  test.each([
    ['TOOLO', ['Töölö library']],
    ['yard linden', ['Linden Yard (phase 2)']],
    ['(phase', ['Linden Yard (phase 2)']],
    ['linden library', []],
    ['  ', ['Töölö library', 'Linden Yard (phase 2)']],
  ])('"%s" finds %j', (query, expectedNames) => {
    expect(searchScenes(scenes, query).map(({ name }) => name)).toEqual(expectedNames);
  });
});
