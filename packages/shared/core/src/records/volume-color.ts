import { COLORS } from '@basswood/config/tokens';
import type { ProgramType } from './scene';
import type { Volume } from './volume';

/** Returns the color of `volume` in the viewport, in sections and in exports. */
export function getVolumeColor(volume: Volume, programTypes: readonly ProgramType[]): string {
  const programColor = programTypes.find((type) => type.key === volume.programType)?.color;
  const defaultColor =
    volume.kind === 'context' || volume.kind === 'component' ? COLORS.plaster : COLORS.wood;
  return volume.color ?? programColor ?? defaultColor;
}

/** Returns the color of one part of `volume`. Only a component has parts other than its body. */
export function getFinishColor(
  volume: Volume,
  finish: 'body' | 'trim' | 'glass',
  programTypes: readonly ProgramType[],
): string {
  if (finish === 'body') return getVolumeColor(volume, programTypes);
  return finish === 'glass' ? COLORS.glass : COLORS.card;
}
