import type { ReactElement } from 'react';
import { Button } from '~/components/Button';
import { StateMessage } from '~/components/StateMessage';
import { useCanEdit, useSession } from '~/features/editor/session/hooks';

export function MissingOrigin(): ReactElement {
  const { store } = useSession();
  const canEdit = useCanEdit();
  return (
    <StateMessage
      kind="empty"
      icon="map-marker-outline"
      title="Where is this site?"
      message={`The sun needs a latitude and longitude. ${canEdit ? 'Set' : 'An editor can set'} them in Map context.`}
    >
      {canEdit && (
        <Button label="Set the location" variant="primary" onPress={() => store.setState({ panel: 'map' })} />
      )}
    </StateMessage>
  );
}
