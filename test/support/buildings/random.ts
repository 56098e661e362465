export interface Random {
  /** Returns a value in [0, 1). */
  next(): number;
  range(min: number, max: number): number;
  /** Returns a value in [min, max] on a 5 cm grid. */
  step(min: number, max: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

/** Returns a seeded mulberry32 generator. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;
  const next = () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), 1 | state);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
  const range = (min: number, max: number) => min + (max - min) * next();
  return {
    next,
    range,
    step: (min, max) => Math.round(range(min, max) * 20) / 20,
    pick: (items) => items[Math.floor(next() * items.length)],
  };
}
