import { canCutMore, isKeptInsideVoids } from '@basswood/core/editing';
import { getHost } from '@basswood/core/glue';
import type { PlacedVolume } from '@basswood/core/kernel';
import { getVolumeLabel, type Result } from '@basswood/core/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { SegmentedControl } from '~/components/SegmentedControl';
import { Toggle } from '~/components/Toggle';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useToolController } from '~/features/tools/hooks';
import { showToast } from '~/lib/toast';
import { useCommittedSolid } from './use-selection';

const OPERATIONS = [
  { value: 'add', label: 'Add' },
  { value: 'subtract', label: 'Subtract' },
] as const;

function showRefusal(result: Result): void {
  if (!result.ok) showToast(result.reason);
}

/** How one volume combines with the others: add or subtract, voids, and glue. */
export function SolidSection({
  placed,
  isDisabled,
}: {
  placed: PlacedVolume;
  isDisabled: boolean;
}): ReactElement {
  const { commands } = useToolController();
  const { id, kind, csgOp } = placed.volume;
  const { host, isKept, hasUncutVolumes } = useCommittedSolid((solid) => ({
    host: getHost(solid, placed),
    isKept: isKeptInsideVoids(solid, placed),
    hasUncutVolumes: canCutMore(solid, placed),
  }));

  return (
    <PanelSection>
      {kind !== 'component' && (
        <SegmentedControl
          label="Add or subtract"
          options={OPERATIONS}
          value={csgOp}
          isDisabled={isDisabled}
          onChange={(operation) => showRefusal(commands.setOperation(id, operation))}
        />
      )}
      {hasUncutVolumes && (
        <Button
          label="Cut everything here"
          icon="box-cutter"
          isDisabled={isDisabled}
          onPress={() => showRefusal(commands.cutEverything(id))}
        />
      )}
      <View className="-my-1.5">
        {isKept !== null && (
          <Toggle
            label="Keep inside voids"
            icon="cube-scan"
            value={isKept}
            isDisabled={isDisabled}
            onChange={(value) => showRefusal(commands.setKeptInsideVoids(id, value))}
          />
        )}
        <Toggle
          label={host ? `Glued to ${getVolumeLabel(host.volume)}` : 'Glue'}
          icon={host ? 'link-variant' : 'link-variant-off'}
          value={host !== undefined}
          isDisabled={isDisabled}
          onChange={(value) => showRefusal(commands.setGlued(id, value))}
        />
      </View>
    </PanelSection>
  );
}
