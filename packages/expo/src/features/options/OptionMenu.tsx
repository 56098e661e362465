import type { Option } from '@basswood/core/records';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '~/components/ConfirmDialog';
import { IconButton } from '~/components/IconButton';
import { Menu, type MenuItem } from '~/components/Menu';
import { NameDialog } from '~/components/NameDialog';
import { useCanEdit, useDocument, useEditorState, useSession } from '~/features/editor/session/hooks';
import {
  openComparison,
  submitDeleteOption,
  submitDuplicateOption,
  submitRenameOption,
} from './option-actions';

export function OptionMenu({ option }: { option: Option }): ReactElement {
  const session = useSession();
  const canEdit = useCanEdit();
  const currentOptionId = useEditorState((state) => state.optionId);
  const isLastOption = useDocument((document) => document.options.size === 1);
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = (): void => setDialog(null);

  const compareItem: MenuItem = {
    label: 'Compare',
    icon: 'compare',
    isDisabled: isLastOption,
    onSelect: () =>
      openComparison(
        session,
        option.id === currentOptionId
          ? undefined
          : { beforeOptionId: option.id, afterOptionId: currentOptionId },
      ),
  };
  const editItems: MenuItem[] = [
    {
      label: 'Duplicate as option',
      icon: 'content-copy',
      onSelect: () => submitDuplicateOption(session, option.id),
    },
    { label: 'Rename', icon: 'pencil-outline', onSelect: () => setDialog('rename') },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      detail: isLastOption ? 'The last option cannot be deleted.' : undefined,
      isDanger: true,
      isDisabled: isLastOption,
      hasDividerAbove: true,
      onSelect: () => setDialog('delete'),
    },
  ];

  return (
    <>
      <Menu
        label={option.name}
        items={canEdit ? [compareItem, ...editItems] : [compareItem]}
        renderTrigger={(openMenu) => (
          <IconButton
            icon="dots-vertical"
            label={`Actions for ${option.name}`}
            variant="flat"
            tone="muted"
            onPress={openMenu}
          />
        )}
      />
      {dialog === 'rename' && (
        <NameDialog
          title="Rename option"
          initialName={option.name}
          onSubmit={(name) => submitRenameOption(session, option.id, name)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={`Delete “${option.name}”?`}
          message="Its volumes and sketch lines are deleted for everyone. The other options stay as they are."
          confirmLabel="Delete"
          isDanger
          onConfirm={() => submitDeleteOption(session, option.id)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
