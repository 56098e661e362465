import { useEffect, type ReactElement } from 'react';
import { Panel } from '~/features/editor/panel/Panel';
import { useCanEdit, useDocument, useEditorState, useSession } from '~/features/editor/session/hooks';
import { DraftPanel } from './DraftPanel';
import { FileChooser } from './FileChooser';
import { useImportState, useReferenceState } from './hooks';
import { selectReference } from './reference-actions';
import { isInOption } from './reference-store';
import { ReferenceList } from './ReferenceList';
import { ReferencePanel } from './ReferencePanel';

export function ImportPanel(): ReactElement {
  const session = useSession();
  const canEdit = useCanEdit();
  const optionId = useEditorState((state) => state.optionId);
  const draft = useImportState((state) => state.draft);
  const selectedId = useReferenceState((state) => state.selectedId);
  const references = useDocument((document) =>
    [...document.references.values()]
      .filter((reference) => isInOption(reference, optionId))
      .sort((a, b) => a.name.localeCompare(b.name)),
  );
  const selected = references.find(({ id }) => id === selectedId);

  useEffect(() => () => selectReference(session, null), [session]);

  if (canEdit && draft) return <DraftPanel draft={draft} />;
  if (canEdit && selected) return <ReferencePanel key={selected.id} reference={selected} />;
  return (
    <Panel
      title="Import"
      subtitle={canEdit ? 'Models and plans to sketch over' : 'Only editors can import'}
      icon="tray-arrow-down"
    >
      {canEdit && <FileChooser />}
      <ReferenceList references={references} />
    </Panel>
  );
}
