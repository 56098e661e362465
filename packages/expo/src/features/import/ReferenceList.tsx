import type { Reference } from '@basswood/core/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { ErrorText } from '~/components/ErrorText';
import { IconButton } from '~/components/IconButton';
import { ListRow } from '~/components/ListRow';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useCanEdit, useSession } from '~/features/editor/session/hooks';
import { useReferenceState } from './hooks';
import { selectReference, updateReference } from './reference-actions';
import { getReferenceLoader } from './reference-loader';
import { describeReference, REFERENCE_ICONS } from './reference-text';

function ReferenceToggles({
  reference: { id, name, hidden, locked },
}: {
  reference: Reference;
}): ReactElement {
  const session = useSession();
  const hideVerb = hidden ? 'Show' : 'Hide';
  const lockVerb = locked ? 'Unlock' : 'Lock';
  return (
    <View className="flex-row">
      <IconButton
        icon={hidden ? 'eye-off' : 'eye-outline'}
        label={`${hideVerb} ${name}`}
        variant="flat"
        tone={hidden ? 'ink' : 'muted'}
        onPress={() => updateReference(session, id, { hidden: !hidden }, hideVerb)}
      />
      <IconButton
        icon={locked ? 'lock' : 'lock-open-variant-outline'}
        label={`${lockVerb} ${name}`}
        variant="flat"
        tone={locked ? 'ink' : 'muted'}
        onPress={() => updateReference(session, id, { locked: !locked }, lockVerb)}
      />
    </View>
  );
}

function ReferenceRow({ reference }: { reference: Reference }): ReactElement {
  const session = useSession();
  const canEdit = useCanEdit();
  const assetState = useReferenceState(({ assets }) => assets.get(reference.storagePath));
  return (
    <View>
      <ListRow
        title={reference.name}
        subtitle={describeReference(reference, assetState)}
        icon={REFERENCE_ICONS[reference.type]}
        onPress={canEdit ? () => selectReference(session, reference.id) : undefined}
        trailing={canEdit && <ReferenceToggles reference={reference} />}
        className="-mr-3"
      />
      {assetState?.status === 'failed' && (
        <View className="flex-row items-center gap-3 pb-2">
          <View className="flex-1">
            <ErrorText message={assetState.reason} />
          </View>
          <Button
            label="Retry"
            accessibilityLabel={`Retry ${reference.name}`}
            size="compact"
            onPress={() => getReferenceLoader(session).queueDownload(reference)}
          />
        </View>
      )}
    </View>
  );
}

export function ReferenceList({ references }: { references: readonly Reference[] }): ReactElement {
  return (
    <PanelSection title="References">
      {references.length === 0 ? (
        <Text variant="caption">
          Imported models and images are listed here. Everyone in the scene sees them.
        </Text>
      ) : (
        <View className="-my-2">
          {references.map((reference) => (
            <ReferenceRow key={reference.id} reference={reference} />
          ))}
        </View>
      )}
    </PanelSection>
  );
}
