import { createSolidCache } from '@basswood/core/kernel';
import type { Option, SceneDocument, Volume } from '@basswood/core/records';
import { describe, expect, it, vi } from 'vitest';
import { createBox } from './fixtures';

const OPTION_IDS = ['a', 'b', 'c', 'd'];
const CUBES = OPTION_IDS.map((optionId) =>
  createBox([0, 0, 0], [1, 1, 1], { id: `cube-${optionId}`, optionId }),
);
const NEIGHBOR = createBox([20, 0, 0], [5, 5, 5], { id: 'neighbor', kind: 'context' });

const resizeCube = (height: number): Volume => ({ ...CUBES[0], dims: { x: 1, y: 1, z: height } });
const createOption = (id: string, demolishedIds: string[] = []) => ({ id, demolishedIds }) as Option;

function createFixture(maxBytes?: number) {
  const volumes = new Map([...CUBES, NEIGHBOR].map((volume) => [volume.id, volume]));
  const options = new Map(OPTION_IDS.map((id) => [id, createOption(id)]));
  const cache = createSolidCache(() => ({ volumes, options }) as unknown as SceneDocument, maxBytes);

  function changeDocument({
    put = [],
    removed = [],
    option,
  }: {
    put?: Volume[];
    removed?: Volume[];
    option?: Option;
  }) {
    for (const volume of put) volumes.set(volume.id, volume);
    for (const { id } of removed) volumes.delete(id);
    if (option) options.set(option.id, option);
    const unchanged = { put: [], removed: [] };
    cache.applyChange({
      volume: { put, removed },
      option: { put: option ? [option] : [], removed: [] },
      stroke: unchanged,
      reference: unchanged,
    });
  }
  return { cache, changeDocument };
}

describe('the solid cache', () => {
  it('follows an edit of the document in that option only', () => {
    const { cache, changeDocument } = createFixture();
    const [solidA, solidB] = [cache.getSolid('a'), cache.getSolid('b')];
    changeDocument({ put: [resizeCube(3)] });
    expect(solidA.measureVolume()).toBeCloseTo(3);
    expect(solidB.version).toBe(0);
  });

  it('follows a deletion', () => {
    const { cache, changeDocument } = createFixture();
    const solid = cache.getSolid('a');
    changeDocument({ removed: [CUBES[0]] });
    expect(solid.getBounds()).toBeNull();
  });

  it('demolishes a building in one option, and restores it', () => {
    const { cache, changeDocument } = createFixture();
    const listStanding = () => ['a', 'b'].filter((id) => cache.getSolid(id).getPlacedVolume('neighbor'));
    listStanding();
    changeDocument({ option: createOption('a', ['neighbor']) });
    expect(listStanding()).toEqual(['b']);
    changeDocument({ option: createOption('a') });
    expect(listStanding()).toEqual(['a', 'b']);
  });

  it('shares context chunks between options', () => {
    const { cache } = createFixture();
    const [chunkA, chunkB] = ['a', 'b'].map((id) =>
      cache
        .getSolid(id)
        .display()
        .chunks.find(({ layer }) => layer === 'context'),
    );
    expect(chunkA).toBeDefined();
    expect(chunkB).toBe(chunkA);
  });
});

describe('a preview', () => {
  it('replaces the previous preview', () => {
    const { cache } = createFixture();
    cache.setPreview('a', { put: [createBox([5, 0, 0], [2, 2, 2], { optionId: 'a' })], remove: ['cube-a'] });
    cache.setPreview('a', { put: [createBox([9, 0, 0], [1, 1, 1], { optionId: 'a' })] });
    expect(cache.getSolid('a').measureVolume()).toBeCloseTo(2);
  });

  it('hides a remote edit of its volume until it ends', () => {
    const { cache, changeDocument } = createFixture();
    cache.setPreview('a', { put: [resizeCube(2)] });
    changeDocument({ put: [resizeCube(7)] });
    expect(cache.getSolid('a').measureVolume()).toBeCloseTo(2);
    cache.setPreview('a', null);
    expect(cache.getSolid('a').measureVolume()).toBeCloseTo(7);
  });

  it('notifies listeners only when it changes the solid', () => {
    const { cache } = createFixture();
    const listener = vi.fn();
    cache.subscribe(listener);
    cache.setPreview('a', { put: [resizeCube(2)] });
    cache.setPreview('a', null);
    cache.setPreview('a', null);
    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('the memory cap', () => {
  it('keeps every solid below the cap', () => {
    const { cache } = createFixture();
    const [solid] = OPTION_IDS.map(cache.getSolid);
    expect(cache.getSolid('a')).toBe(solid);
  });

  it('drops the least recently used solid above the cap', () => {
    const { cache } = createFixture(2.5 * createFixture().cache.getSolid('a').estimateMemoryBytes());
    const [solidA, solidB] = ['a', 'b', 'a', 'c'].map(cache.getSolid);
    expect(cache.getSolid('a')).toBe(solidA);
    expect(cache.getSolid('b')).not.toBe(solidB);
  });

  it('keeps the two displayed solids while a table reads all the others', () => {
    const { cache } = createFixture(0);
    const displays = ['a', 'b'].map((id) => cache.getSolid(id).display());
    OPTION_IDS.forEach(cache.getSolid);
    expect(cache.getSolid('a').display()).toBe(displays[0]);
    expect(cache.getSolid('b').display()).toBe(displays[1]);
  });

  it('keeps a solid that has a preview', () => {
    const { cache } = createFixture(0);
    cache.setPreview('a', { put: [resizeCube(2)] });
    OPTION_IDS.forEach(cache.getSolid);
    expect(cache.getSolid('a').measureVolume()).toBeCloseTo(2);
  });
});
