import { summarizeVolumes } from '@basswood/core/program';
import { formatNumber } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BreakdownLines } from './BreakdownLines';
import { FigureLine } from './FigureLine';
import { useProgram } from './hooks';

/** The floors and area of `volumeIds`. Renders nothing when none of them is counted. */
export function VolumeAreaSummary({ volumeIds }: { volumeIds: readonly string[] }): ReactElement | null {
  const program = useProgram();
  const summary = summarizeVolumes(volumeIds.flatMap((id) => program.volumes.get(id) ?? []));
  if (summary.volumes.length === 0) return null;
  return (
    <View>
      <FigureLine label="Floors" value={formatNumber(summary.floorCount)} />
      <BreakdownLines breakdown={summary} />
    </View>
  );
}
