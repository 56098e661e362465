import { formatNumber } from '@basswood/core/units';
import type { SkippedFeature } from '@basswood/formats/map';
import type { DistrictImport } from './districts';

const MAX_LISTED_FEATURES = 10;

function formatSkippedFeatures(skipped: readonly SkippedFeature[]): string[] {
  const reasons = new Set(skipped.map((feature) => feature.reason));
  return [...reasons].map((reason) => {
    const numbers = skipped.flatMap((feature) => (feature.reason === reason ? feature.featureIndex + 1 : []));
    const ellipsis = numbers.length > MAX_LISTED_FEATURES ? ', ...' : '';
    const features = numbers.slice(0, MAX_LISTED_FEATURES).join(', ') + ellipsis;
    return `    ${formatNumber(numbers.length)}: ${reason} Features: ${features}`;
  });
}

/** Features are numbered from 1, in file order. */
export function formatImportReport(name: string, result: DistrictImport): string {
  const { buildings, addedCount, updatedCount, replacedOutlineCount, skipped } = result;
  const counts = {
    'Buildings added': addedCount,
    'Heights updated': updatedCount,
    'Already stored': buildings.length - addedCount - updatedCount,
    'Heights guessed': buildings.filter((building) => building.isHeightGuessed).length,
    'Outlines replaced by their parts': replacedOutlineCount,
    Skipped: skipped.length,
  };
  const countLines = Object.entries(counts).map(([label, count]) => `  ${label}: ${formatNumber(count)}`);
  return [name, ...countLines, ...formatSkippedFeatures(skipped)].join('\n');
}
