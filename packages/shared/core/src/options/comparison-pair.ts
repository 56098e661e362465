import type { Option } from '../records';

export interface ComparisonPair {
  beforeOptionId: string;
  afterOptionId: string;
}

/**
 * Pairs `optionId` with its parent, or else its newest child, or else the oldest other option. `options` is
 * ordered oldest first, and the older of the two is "before". Returns null when there is only one option.
 */
export function chooseComparisonPair(options: readonly Option[], optionId: string): ComparisonPair | null {
  const parentOptionId = options.find((option) => option.id === optionId)?.parentOptionId;
  const otherOption =
    options.find((option) => option.id === parentOptionId) ??
    options.filter((option) => option.parentOptionId === optionId).pop() ??
    options.find((option) => option.id !== optionId);
  const [before, after] = options.filter((option) => option.id === optionId || option === otherOption);
  return after ? { beforeOptionId: before.id, afterOptionId: after.id } : null;
}
