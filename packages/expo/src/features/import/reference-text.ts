import type { Reference, Units } from '@basswood/core/records';
import { formatLength, formatLengthValue, formatNumber } from '@basswood/core/units';
import type { IconName } from '~/components/Icon';
import type { AssetState } from './reference-store';

const BYTES_PER_KILOBYTE = 1024;

export const REFERENCE_ICONS: Record<Reference['type'], IconName> = {
  model: 'cube-outline',
  image: 'image-outline',
};

export const FORMAT_LABELS: Record<Reference['format'], string> = {
  obj: 'OBJ model',
  gltf: 'glTF model',
  png: 'PNG image',
  jpg: 'JPEG image',
};

export function describeReference(
  { format, sizeBytes, optionId }: Reference,
  assetState: AssetState | undefined,
): string {
  if (assetState?.status === 'loading') return 'Loading…';
  if (assetState?.status === 'failed') return 'Could not load';
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  const sizeText =
    kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber(kilobytes / BYTES_PER_KILOBYTE, 1)} MB`;
  return `${FORMAT_LABELS[format]} · ${sizeText}${optionId ? ' · this option only' : ''}`;
}

/** Formats `4.00 × 3.00 × 2.50 m`. */
export function formatSize(lengths: readonly number[], units: Units): string {
  return lengths
    .map((length, index) => (index < lengths.length - 1 ? formatLengthValue : formatLength)(length, units))
    .join(' × ');
}
