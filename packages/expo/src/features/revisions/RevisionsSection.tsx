import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { ListRow } from '~/components/ListRow';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useCanEdit, useSession } from '~/features/editor/session/hooks';
import { formatUpdatedTime } from '~/features/scenes/format-updated-time';
import { useCurrentMinute } from '~/features/scenes/use-current-minute';
import type { ApiOutputs } from '~/lib/api';
import { showErrorToast } from '~/lib/toast';
import { pullRevision } from './revision-actions';

type RevisionSummary = ApiOutputs['revisions']['list'][number];

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

export function RevisionsSection({ revisions }: { revisions: RevisionSummary[] }): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const now = useCurrentMinute();
  return (
    <PanelSection title="Revisions">
      {revisions.length === 0 ? (
        <Text tone="muted">No revisions yet. Publish an option, or push from a plugin.</Text>
      ) : (
        <View>
          {revisions.slice(0, rowCount).map((revision) => (
            <RevisionRow key={revision.number} revision={revision} now={now} />
          ))}
        </View>
      )}
      {revisions.length > rowCount && (
        <Button label="Show older" variant="link" onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)} />
      )}
    </PanelSection>
  );
}

function RevisionRow({ revision, now }: { revision: RevisionSummary; now: Date }): ReactElement {
  const { number, source, title, authorName, createdAt } = revision;
  const session = useSession();
  const canEdit = useCanEdit();
  const { mutate, isPending } = useMutation({
    mutationFn: () => pullRevision(session, number),
    onError: showErrorToast,
  });
  const verb = source === 'app' ? 'Published' : 'Pushed';
  return (
    <ListRow
      icon={source === 'app' ? 'tray-arrow-up' : 'power-plug-outline'}
      title={`Rev ${number} · ${title}`}
      subtitle={`${verb} by ${authorName}, ${formatUpdatedTime(new Date(createdAt), now)}`}
      trailing={
        canEdit && (
          <Button
            label="Pull"
            accessibilityLabel={`Pull rev ${number}`}
            size="compact"
            isLoading={isPending}
            onPress={() => mutate()}
          />
        )
      }
    />
  );
}
