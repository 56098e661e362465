import type { ReactElement } from 'react';
import { Button } from '~/components/Button';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useCanEdit, useSession } from '~/features/editor/session/hooks';
import { PublishButton } from './PublishButton';

export function PublishSection({ optionId }: { optionId: string }): ReactElement {
  const { store } = useSession();
  const canEdit = useCanEdit();
  return (
    <PanelSection>
      {canEdit && <PublishButton optionId={optionId} />}
      <Text variant="caption">
        {canEdit
          ? 'Records a revision that Revit, Rhino, SketchUp, Unity and BIM\u00A0360 can pull.'
          : 'Only the owner and editors can publish.'}
      </Text>
      <Button
        label="Revisions and plugins"
        variant="link"
        onPress={() => store.setState({ panel: 'revisions' })}
      />
    </PanelSection>
  );
}
