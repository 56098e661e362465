import type { ChangeAspect, VolumeChange } from '@basswood/core/compare';
import type { PlacedVolume } from '@basswood/core/kernel';
import { getOrigin, measureDistance } from '@basswood/core/math';
import { getFloorHeight, getProgramType } from '@basswood/core/program';
import type { SceneSettings, Units, Volume } from '@basswood/core/records';
import { formatLength, formatLengthValue } from '@basswood/core/units';

type TextSettings = Pick<SceneSettings, 'units' | 'programTypes'>;

const DIMENSION_NAMES = [
  ['x', 'width'],
  ['y', 'depth'],
  ['z', 'height'],
] as const;

function describeSize({ dims }: Volume, units: Units): string {
  return [
    formatLengthValue(dims.x, units),
    formatLengthValue(dims.y, units),
    formatLength(dims.z, units),
  ].join(' × ');
}

function describeShapeChange(before: Volume, after: Volume, units: Units): string {
  const texts = DIMENSION_NAMES.flatMap(([axis, name]) => {
    const beforeText = formatLengthValue(before.dims[axis], units);
    if (beforeText === formatLengthValue(after.dims[axis], units)) return [];
    return `${name} ${beforeText} to ${formatLength(after.dims[axis], units)}`;
  });
  return texts.join(', ') || 'reshaped';
}

function describeProgramChange(before: Volume, after: Volume, { units, programTypes }: TextSettings): string {
  if (before.programType === after.programType)
    return `floor height now ${formatLength(getFloorHeight(after), units)}`;
  return `now ${after.programType === null ? 'unassigned' : getProgramType(programTypes, after.programType).name}`;
}

function describeAspects(
  aspects: ChangeAspect[],
  before: PlacedVolume,
  after: PlacedVolume,
  settings: TextSettings,
): string {
  // Stretching or turning a volume also moves its origin, and then the distance means nothing to the user.
  const isPlainMove = !aspects.includes('shape') && !aspects.includes('rotation');
  const distance = measureDistance(getOrigin(before.world), getOrigin(after.world));
  const texts: Record<ChangeAspect, string> = {
    position: isPlainMove ? `moved ${formatLength(distance, settings.units)}` : '',
    rotation: 'turned',
    shape: describeShapeChange(before.volume, after.volume, settings.units),
    operation: 'cut differently',
    program: describeProgramChange(before.volume, after.volume, settings),
    appearance: 'new name or colour',
  };
  return aspects
    .map((aspect) => texts[aspect])
    .filter(Boolean)
    .join(', ');
}

/** Returns a text such as "Added · 4.0 × 10.0 × 3.0 m" or "Height 24.0 to 42.0 m". */
export function describeVolumeChange(
  { before, after, placed, aspects }: VolumeChange,
  settings: TextSettings,
): string {
  if (before && after) {
    const text = describeAspects(aspects, before, after, settings);
    return text[0].toUpperCase() + text.slice(1);
  }
  if (placed.volume.kind === 'context') return after ? 'Kept standing' : 'Demolished';
  return `${after ? 'Added' : 'Removed'} · ${describeSize(placed.volume, settings.units)}`;
}
