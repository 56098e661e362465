import { getOrigin } from '@basswood/core/math';
import { findVolumeError, type Result, type Volume } from '@basswood/core/records';
import { measureBuildingFootprint } from '@basswood/core/site';
import { formatArea, formatLength } from '@basswood/core/units';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { ErrorText } from '~/components/ErrorText';
import { LengthField } from '~/components/LengthField';
import { Pill } from '~/components/Pill';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useCanEdit, useSession, useUnits } from '~/features/editor/session/hooks';
import { trpc } from '~/lib/api';
import { getErrorMessage } from '~/lib/errors';

export function BuildingDetails({
  volume,
  onDemolish,
}: {
  volume: Volume;
  onDemolish(): void;
}): ReactElement {
  const { sceneId } = useSession();
  const units = useUnits();
  const canEdit = useCanEdit();
  const correction = useMutation(trpc.map.correctHeight.mutationOptions());
  const baseHeight = getOrigin(volume.transform)[2];

  function correctHeight(height: number): Result | void {
    const reason = findVolumeError({ ...volume, dims: { ...volume.dims, z: height } });
    if (reason) return { ok: false, reason };
    correction.mutate({ sceneId, volumeId: volume.id, height });
  }

  return (
    <PanelSection title={`Building of ${formatArea(measureBuildingFootprint(volume), units)}`}>
      <View className="flex-row items-start gap-2">
        <View className="min-h-touch flex-1 flex-row flex-wrap content-center items-center gap-x-2">
          <Text>Height</Text>
          {volume.heightGuessed && <Pill label="Guessed" fill="amber" />}
          {baseHeight > 0 && <Text variant="caption">from {formatLength(baseHeight, units)} up</Text>}
        </View>
        <LengthField
          label="Building height"
          value={correction.isPending ? correction.variables.height : volume.dims.z}
          units={units}
          onCommit={correctHeight}
          isDisabled={!canEdit}
          className="w-32"
        />
      </View>
      <ErrorText message={correction.error && getErrorMessage(correction.error)} />
      {canEdit && (
        <Button label="Demolish in this option" icon="bulldozer" variant="danger" onPress={onDemolish} />
      )}
    </PanelSection>
  );
}
