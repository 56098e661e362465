import { countStairSteps } from '@basswood/core/components';
import { listEditableVolumes } from '@basswood/core/glue';
import type { OptionSolid, PlacedVolume } from '@basswood/core/kernel';
import { canTakeProgram, programOf } from '@basswood/core/program';
import { getVolumeLabel } from '@basswood/core/records';
import { formatArea, formatNumber } from '@basswood/core/units';
import type { IconName } from '~/components/Icon';
import { useDocument, useEditorState, useSession } from '~/features/editor/session/hooks';
import { describeSize, getSwatchColor, getVolumeIcon } from './volume-text';

export interface SelectionSummary {
  title: string;
  /** For the phone's selection bar. */
  brief: string;
  /** For the inspector's header. */
  subtitle: string;
  icon: IconName;
  color: string;
}

/** Reads the current option's solid after each finished gesture. During a drag the pills show the live values. */
export function useCommittedSolid<Value>(read: (solid: OptionSolid) => Value): Value {
  const { solids } = useSession();
  const optionId = useEditorState((state) => state.optionId);
  return useDocument(() => read(solids.getSolid(optionId)));
}

export function useSelectedVolumes(): PlacedVolume[] {
  const selection = useEditorState((state) => state.selection);
  return useCommittedSolid((solid) => listEditableVolumes(solid, selection));
}

function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function useSelectionSummary(): SelectionSummary | null {
  const volumes = useSelectedVolumes().map(({ volume }) => volume);
  const { units, programTypes } = useDocument((document) => document.scene);
  const areas = useCommittedSolid((solid) =>
    volumes.filter(canTakeProgram).flatMap(({ id }) => programOf(solid).volumes.get(id)?.area ?? []),
  );
  if (volumes.length === 0) return null;

  const [volume] = volumes;
  const color = getSwatchColor(volume, programTypes);
  const areaText =
    areas.length > 0
      ? formatArea(
          areas.reduce((sum, area) => sum + area),
          units,
        )
      : null;
  if (volumes.length > 1) {
    return {
      title: `${formatNumber(volumes.length)} volumes`,
      brief: areaText ?? '',
      subtitle: areaText ?? 'Selected together',
      icon: 'select-group',
      color,
    };
  }
  const figure = areaText ?? describeSize(volume, units);
  const typeName = areaText && programTypes.find(({ key }) => key === volume.programType)?.name;
  const stepCount = volume.componentType === 'stair' && `${countStairSteps(volume.dims.z)} steps`;
  return {
    title: getVolumeLabel(volume),
    brief: joinParts(typeName, figure),
    subtitle: joinParts(
      volume.name && getVolumeLabel({ ...volume, name: null }),
      typeName,
      figure,
      stepCount,
    ),
    icon: getVolumeIcon(volume),
    color,
  };
}
