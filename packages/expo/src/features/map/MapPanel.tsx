import type { GeoOrigin } from '@basswood/core/records';
import { formatGeoOrigin, listContextVolumes } from '@basswood/core/site';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { ConfirmDialog } from '~/components/ConfirmDialog';
import { ErrorText } from '~/components/ErrorText';
import { StateMessage } from '~/components/StateMessage';
import { Text } from '~/components/Text';
import { Panel, PanelSection } from '~/features/editor/panel/Panel';
import { useCanEdit, useDocument, useSession } from '~/features/editor/session/hooks';
import { api } from '~/lib/api';
import { getErrorMessage } from '~/lib/errors';
import { ContextBuildings } from './ContextBuildings';
import { DistrictList } from './DistrictList';
import { LocationForm } from './LocationForm';
import { useContextLoader } from './use-context-loader';

const NO_DATA_TITLE = 'No map data here';

function NoDataNotice(): ReactElement {
  const { store } = useSession();
  return (
    <View className="flex-row items-center gap-2">
      <View role="status" className="flex-1">
        <Text weight="heavy">{NO_DATA_TITLE}</Text>
        <Text variant="caption">The location is set, so the sun works.</Text>
      </View>
      <Button label="Sun study" size="compact" onPress={() => store.setState({ panel: 'sun' })} />
    </View>
  );
}

function RemoveContextButton(): ReactElement {
  const { sceneId } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Remove all buildings"
        variant="link"
        className="-my-2"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Remove all map buildings?"
          message="They go from every option. The location stays, and loading them again restores your corrections."
          confirmLabel="Remove"
          isDanger
          onConfirm={() => api.map.clearContext.mutate({ sceneId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function MapPanel(): ReactElement {
  const { store } = useSession();
  const canEdit = useCanEdit();
  const origin = useDocument((document) => document.scene.geoOrigin);
  const volumes = useDocument(listContextVolumes);
  const loader = useContextLoader();
  const [emptyOrigin, setEmptyOrigin] = useState<GeoOrigin | null>(null);
  const hasContext = volumes.length > 0;
  const isResultEmpty = loader.data?.status === 'loaded' && loader.data.buildingCount === 0;

  // The panel takes the viewport's taps, so it and a tool exclude each other.
  useEffect(() => {
    store.setState({ tool: null });
    return store.subscribe(({ tool, panel }) => {
      if (tool !== null && panel === 'map') store.setState({ panel: null });
    });
  }, [store]);

  function loadContext(nextOrigin: GeoOrigin): void {
    if (loader.isPending) return;
    loader.mutate(
      { origin: nextOrigin },
      { onSuccess: ({ status }) => setEmptyOrigin(status === 'needsConfirmation' ? nextOrigin : null) },
    );
  }

  return (
    <Panel
      title="Map context"
      subtitle={origin ? formatGeoOrigin(origin) : 'Put the scene on a real site'}
      icon="map-outline"
      footer={
        loader.error ? (
          <ErrorText message={getErrorMessage(loader.error)} />
        ) : (
          isResultEmpty && <NoDataNotice />
        )
      }
    >
      {hasContext && <ContextBuildings volumes={volumes} />}
      {!canEdit && !hasContext && (
        <StateMessage
          kind="empty"
          icon="map-outline"
          title="No map buildings"
          message="An editor can load them here."
        />
      )}
      {canEdit && (
        <>
          <PanelSection>
            <LocationForm
              key={JSON.stringify(origin)}
              initialOrigin={origin}
              isLoading={loader.isPending}
              onSubmit={loadContext}
            />
            {hasContext && <RemoveContextButton />}
          </PanelSection>
          <DistrictList onSelect={loadContext} />
        </>
      )}
      {emptyOrigin && (
        <ConfirmDialog
          title={NO_DATA_TITLE}
          message={`Moving the scene to ${formatGeoOrigin(emptyOrigin)} removes the map buildings that it has now.`}
          confirmLabel="Move anyway"
          isDanger
          onConfirm={() => loader.mutateAsync({ origin: emptyOrigin, isEmptyConfirmed: true })}
          onClose={() => setEmptyOrigin(null)}
        />
      )}
    </Panel>
  );
}
