import { createDemolitionEdit, listDemolishedVolumes, measureBuildingFootprint } from '@basswood/core/site';
import type { Volume } from '@basswood/core/records';
import { formatArea, formatCount, formatLength, formatNumber } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '~/components/Button';
import { ListRow } from '~/components/ListRow';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import {
  useCanEdit,
  useDocument,
  useEditorState,
  useSession,
  useTapHandler,
  useUnits,
} from '~/features/editor/session/hooks';
import { BuildingDetails } from './BuildingDetails';
import { getMapStore } from './map-store';

/** Lets a building be tapped, corrected, demolished and restored. `volumes` is the scene's whole context. */
export function ContextBuildings({ volumes }: { volumes: readonly Volume[] }): ReactElement {
  const session = useSession();
  const mapStore = getMapStore(session);
  const units = useUnits();
  const canEdit = useCanEdit();
  const optionId = useEditorState((state) => state.optionId);
  const hasTool = useEditorState((state) => state.tool !== null);
  const selectedId = useStore(mapStore, (state) => state.selectedBuildingId);
  const demolished = useDocument((document) => listDemolishedVolumes(document, optionId));
  const selected = volumes.find((volume) => volume.id === selectedId && !demolished.includes(volume));
  const guessedCount = volumes.filter((volume) => volume.heightGuessed).length;

  const hint = canEdit
    ? 'Pick a building to correct its height or demolish it.'
    : 'Pick a building for its height.';
  useTapHandler(
    hasTool
      ? null
      : {
          hint,
          onTap: ({ solidHit }) => mapStore.setState({ selectedBuildingId: solidHit?.volumeId ?? null }),
        },
  );

  function setDemolished(volumeId: string, isDemolished: boolean): void {
    const option = session.getDocument().options.get(optionId)!;
    session.submitEdits([createDemolitionEdit(option, volumeId, isDemolished)], {
      label: isDemolished ? 'Demolish' : 'Restore',
    });
    mapStore.setState({ selectedBuildingId: null });
  }

  return (
    <>
      {selected ? (
        <BuildingDetails
          key={selected.id}
          volume={selected}
          onDemolish={() => setDemolished(selected.id, true)}
        />
      ) : (
        <PanelSection>
          <View className="gap-1">
            <Text variant="heading">{formatCount(volumes.length, 'building')}</Text>
            <Text variant="caption">{hint}</Text>
            {guessedCount > 0 && (
              <View className="flex-row items-center gap-2">
                <View className="h-3 w-5 border-2 border-dashed border-amber" />
                <Text variant="caption">{formatNumber(guessedCount)} with a guessed height</Text>
              </View>
            )}
          </View>
        </PanelSection>
      )}
      {demolished.length > 0 && (
        <PanelSection title="Demolished in this option">
          <View className="-my-2">
            {demolished.map((volume) => (
              <ListRow
                key={volume.id}
                leading={<View className="h-3 w-5 border-2 border-void" />}
                title={`Building of ${formatArea(measureBuildingFootprint(volume), units)}`}
                subtitle={`${formatLength(volume.dims.z, units)} high`}
                trailing={
                  canEdit && (
                    <Button label="Restore" variant="link" onPress={() => setDemolished(volume.id, false)} />
                  )
                }
              />
            ))}
          </View>
        </PanelSection>
      )}
    </>
  );
}
