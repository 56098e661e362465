import { clampValue } from '@basswood/core/math';
import { abbreviateOptionName } from '@basswood/core/options';
import type { Option } from '@basswood/core/records';

// Estimates in layout points. A label that turns out wider is truncated.
const CHARACTER_WIDTH = 7;
const PILL_PADDING = 28;
const MIN_PILL_WIDTH = 44;
const MAX_PILL_WIDTH = 176;
const OVERFLOW_PILL_WIDTH = 76;

type NamedOption = Pick<Option, 'id' | 'name'>;

interface OptionPill extends NamedOption {
  label: string;
}

export function estimatePillsWidth(labels: readonly string[]): number {
  return labels.reduce(
    (sum, label) =>
      sum + clampValue(label.length * CHARACTER_WIDTH + PILL_PADDING, MIN_PILL_WIDTH, MAX_PILL_WIDTH),
    0,
  );
}

/** Returns the current option and as many of its neighbors as fit in `width`, abbreviated where that fits more. */
export function layOutPills(options: readonly NamedOption[], optionId: string, width: number): OptionPill[] {
  const fullPills = options.map(({ id, name }) => ({ id, name, label: name }));
  const shortPills = fullPills.map((pill) =>
    pill.id === optionId ? pill : { ...pill, label: abbreviateOptionName(pill.name, options) },
  );
  const currentIndex = options.findIndex(({ id }) => id === optionId);
  for (let count = options.length; count > 1; count--) {
    const startIndex = clampValue(currentIndex - Math.floor(count / 2), 0, options.length - count);
    const freeWidth = count < options.length ? width - OVERFLOW_PILL_WIDTH : width;
    for (const pills of [fullPills, shortPills]) {
      const visiblePills = pills.slice(startIndex, startIndex + count);
      if (estimatePillsWidth(visiblePills.map(({ label }) => label)) <= freeWidth) return visiblePills;
    }
  }
  return fullPills.filter(({ id }) => id === optionId);
}
