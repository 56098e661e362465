import type { ChangeAspect, VolumeChange } from '@basswood/core/compare';
import { getVolumeLabel } from '@basswood/core/records';
import { formatLength, formatLengthValue } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '~/components/ListRow';
import { StateMessage } from '~/components/StateMessage';
import { Text } from '~/components/Text';
import { useSession, useUnits } from '~/features/editor/session/hooks';
import { PagedList } from '~/features/program/PagedList';
import { useLayout } from '~/lib/use-layout';
import { ChangeSwatch } from './ChangeSwatch';
import { getComparisonStore } from './comparison-store';
import { useComparisonState } from './hooks';

const ASPECT_TEXTS: Record<ChangeAspect, string> = {
  position: 'moved',
  rotation: 'turned',
  shape: 'resized',
  operation: 'cuts differently',
  program: 'new program',
  appearance: 'new name or colour',
};

function describeChange({ kind, aspects, placed }: VolumeChange): string {
  if (placed.volume.kind === 'context') return kind === 'removed' ? 'Demolished' : 'Kept standing';
  const text = kind === 'changed' ? aspects.map((aspect) => ASPECT_TEXTS[aspect]).join(', ') : kind;
  return text[0].toUpperCase() + text.slice(1);
}

function VolumeChangeRow({ change }: { change: VolumeChange }): ReactElement {
  const session = useSession();
  const units = useUnits();
  const isFocused = useComparisonState((state) => state.focusedChange === change);
  const { volume } = change.placed;
  const { x, y, z } = volume.dims;
  const sizeText = [formatLengthValue(x, units), formatLengthValue(y, units), formatLength(z, units)].join(
    ' × ',
  );

  function toggleFocus(): void {
    getComparisonStore(session).setState({ focusedChange: isFocused ? null : change });
    if (isFocused) return;
    session.store.setState({ isWalking: false });
    session.camera.fitBounds(change.bounds);
  }

  return (
    <ListRow
      title={getVolumeLabel(volume)}
      subtitle={`${describeChange(change)} · ${sizeText}`}
      leading={<ChangeSwatch kind={change.kind} />}
      isSelected={isFocused}
      onPress={toggleFocus}
    />
  );
}

/** The volumes that were added, removed or changed. A tap frames one in both panes. */
export function VolumeChangeList(): ReactElement {
  const { isLandscape } = useLayout();
  const changes = useComparisonState((state) => state.change?.volumeChanges);
  if (!changes) return <StateMessage kind="loading" title="Comparing the volumes…" />;
  if (changes.length === 0) {
    return (
      <Text tone="muted" className="py-2">
        These two options have the same volumes.
      </Text>
    );
  }
  return (
    <PagedList
      items={changes}
      className="flex-row flex-wrap"
      renderItem={(change) => (
        <View key={change.placed.volume.id} className={isLandscape ? 'w-1/3 pr-5' : 'w-full'}>
          <VolumeChangeRow change={change} />
        </View>
      )}
    />
  );
}
