import { isCut } from '@basswood/core/glue';
import { getVolumeLabel, listOptionVolumes, type Volume } from '@basswood/core/records';
import { formatCount } from '@basswood/core/units';
import { useState, type ReactElement } from 'react';
import { Icon } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { InputWell } from '~/components/InputWell';
import { ListRow } from '~/components/ListRow';
import { StateMessage } from '~/components/StateMessage';
import { Text } from '~/components/Text';
import { Panel, PanelSection } from '~/features/editor/panel/Panel';
import {
  useCanEdit,
  useDocument,
  useEditorState,
  useSession,
  useUnits,
} from '~/features/editor/session/hooks';
import { PagedList } from '~/features/program/PagedList';
import { useToolController } from '~/features/tools/hooks';
import { useCommittedSolid } from './use-selection';
import { describeSize, getVolumeIcon } from './volume-text';

/** A shorter list needs no search field. */
const MIN_SEARCHABLE_COUNT = 12;

function VolumeRow({ volume }: { volume: Volume }): ReactElement {
  const { store } = useSession();
  const { commands } = useToolController();
  const units = useUnits();
  const canEdit = useCanEdit();
  const isSelected = useEditorState((state) => state.selection.includes(volume.id));
  const failure = useCommittedSolid((solid) => solid.failures.get(volume.id));
  const label = getVolumeLabel(volume);
  const selection = [volume.id];

  function deleteVolume(): void {
    store.setState({ selection });
    commands.deleteSelection();
  }

  if (failure !== undefined) {
    const trailing = canEdit && (
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${label}`}
        variant="flat"
        tone="danger"
        onPress={deleteVolume}
      />
    );
    return (
      <ListRow
        title={label}
        subtitle={`Left out of the model. ${failure}`}
        icon="alert-outline"
        isDanger
        trailing={trailing}
      />
    );
  }
  return (
    <ListRow
      title={label}
      subtitle={describeSize(volume, units) + (volume.locked ? ' · Locked' : '')}
      icon={getVolumeIcon(volume)}
      isSelected={isSelected}
      onPress={() => store.setState({ selection })}
      trailing={
        <IconButton
          icon="chevron-right"
          label={`Inspect ${label}`}
          variant="flat"
          tone="muted"
          onPress={() => store.setState({ selection, panel: 'inspector' })}
        />
      }
    />
  );
}

/** Lists every volume of the option, so that one which is hidden, or a cut with nothing left to cut, can be selected. */
export function VolumesPanel(): ReactElement {
  const optionId = useEditorState((state) => state.optionId);
  const volumes = useDocument((document) => listOptionVolumes(document, optionId));
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matches = volumes.filter((volume) => getVolumeLabel(volume).toLowerCase().includes(searchText));
  const cutCount = volumes.filter(isCut).length;

  return (
    <Panel
      title="Volumes"
      subtitle={`${formatCount(volumes.length - cutCount, 'solid')}, ${formatCount(cutCount, 'cut')}`}
      icon="format-list-bulleted"
    >
      <PanelSection>
        {volumes.length === 0 && (
          <StateMessage
            kind="empty"
            title="No volumes yet"
            message="Boxes, cuts, slabs, walls and components are listed here."
          />
        )}
        {(volumes.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
          <InputWell
            aria-label="Search volumes"
            placeholder="Search by name"
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
            leading={<Icon name="magnify" tone="muted" />}
            className="min-h-touch gap-2 px-2.5"
          />
        )}
        {volumes.length > 0 && matches.length === 0 && <Text tone="muted">No volume has that name.</Text>}
        <PagedList items={matches} renderItem={(volume) => <VolumeRow key={volume.id} volume={volume} />} />
      </PanelSection>
    </Panel>
  );
}
