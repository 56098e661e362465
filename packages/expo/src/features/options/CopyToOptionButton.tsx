import { listOptions } from '@basswood/core/records';
import type { ReactElement } from 'react';
import { Button } from '~/components/Button';
import { Menu } from '~/components/Menu';
import { useCanEdit, useDocument, useEditorState, useSession } from '~/features/editor/session/hooks';
import { submitCopyToOption } from './option-actions';

/** Renders nothing for a viewer, or when the scene has no other option. */
export function CopyToOptionButton({ volumeIds }: { volumeIds: readonly string[] }): ReactElement | null {
  const session = useSession();
  const canEdit = useCanEdit();
  const optionId = useEditorState((state) => state.optionId);
  const targets = useDocument(listOptions).filter((option) => option.id !== optionId);
  if (!canEdit || targets.length === 0) return null;
  return (
    <Menu
      label="Copy to option"
      items={targets.map((target) => ({
        label: target.name,
        onSelect: () => submitCopyToOption(session, volumeIds, target),
      }))}
      renderTrigger={(openMenu) => <Button label="Copy to option" icon="layers-plus" onPress={openMenu} />}
    />
  );
}
