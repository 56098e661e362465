import { canTakeProgram, getFloorHeight } from '@basswood/core/program';
import { FLOOR_HEIGHT_RANGE, type Result, type Volume } from '@basswood/core/records';
import { checkRange } from '@basswood/core/tools';
import type { ReactElement } from 'react';
import { LengthField } from '~/components/LengthField';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useCanEdit, useUnits } from '~/features/editor/session/hooks';
import { ProgramTypePicker } from '~/features/program/ProgramTypePicker';
import { VolumeAreaSummary } from '~/features/program/VolumeAreaSummary';
import { useToolController } from '~/features/tools/hooks';
import { FieldRow } from './FieldRow';

export function ProgramSection({ volumes }: { volumes: Volume[] }): ReactElement | null {
  const { commands } = useToolController();
  const units = useUnits();
  const canEdit = useCanEdit();
  const countedVolumes = volumes.filter(canTakeProgram);
  if (countedVolumes.length === 0) return null;
  const volumeIds = countedVolumes.map(({ id }) => id);
  const floorHeights = new Set(countedVolumes.filter(({ kind }) => kind !== 'slab').map(getFloorHeight));

  function commitFloorHeight(floorHeight: number): Result<number> {
    const result = checkRange(
      { label: 'Floor height', kind: 'length', range: FLOOR_HEIGHT_RANGE },
      floorHeight,
      units,
    );
    if (result.ok) commands.updateVolumes(volumeIds, { floorHeight });
    return result;
  }

  return (
    <PanelSection title="Program">
      <ProgramTypePicker volumeIds={volumeIds} />
      {floorHeights.size > 0 && (
        <FieldRow label="Floor height">
          <LengthField
            label="Floor height"
            value={floorHeights.size === 1 ? [...floorHeights][0] : null}
            placeholder="Mixed"
            units={units}
            isDisabled={!canEdit}
            onCommit={commitFloorHeight}
            className="w-[31.5%]"
          />
        </FieldRow>
      )}
      <VolumeAreaSummary volumeIds={volumeIds} />
    </PanelSection>
  );
}
