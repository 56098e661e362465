import type { VolumeChange } from '@basswood/core/compare';
import { getVolumeLabel } from '@basswood/core/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '~/components/ListRow';
import { StateMessage } from '~/components/StateMessage';
import { Text } from '~/components/Text';
import { useDocument, useSession } from '~/features/editor/session/hooks';
import { PagedList } from '~/features/program/PagedList';
import { useLayout } from '~/lib/use-layout';
import { describeVolumeChange } from './change-text';
import { ChangeSwatch } from './ChangeSwatch';
import { getComparisonStore } from './comparison-store';
import { useComparisonState } from './hooks';

function VolumeChangeRow({ change }: { change: VolumeChange }): ReactElement {
  const session = useSession();
  const scene = useDocument((document) => document.scene);
  const isFocused = useComparisonState((state) => state.focusedChange === change);

  function toggleFocus(): void {
    getComparisonStore(session).setState({ focusedChange: isFocused ? null : change });
    if (isFocused) return;
    session.store.setState({ isWalking: false });
    session.camera.fitBounds(change.bounds);
  }

  return (
    <ListRow
      title={getVolumeLabel(change.placed.volume)}
      subtitle={describeVolumeChange(change, scene)}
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
