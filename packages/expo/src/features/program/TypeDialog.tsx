import {
  addProgramType,
  removeProgramType,
  suggestTypeColor,
  updateProgramType,
} from '@basswood/core/program';
import type { ProgramType, Result } from '@basswood/core/records';
import { useState, type ReactElement } from 'react';
import { Button } from '~/components/Button';
import { ColorSwatches } from '~/components/ColorSwatches';
import { ErrorText } from '~/components/ErrorText';
import { NameDialog } from '~/components/NameDialog';
import { useSession } from '~/features/editor/session/hooks';
import { useProgramTypes } from './hooks';
import { submitProgramTypes } from './program-actions';

interface TypeDialogProps {
  /** Null adds a type. */
  type: ProgramType | null;
  onClose(): void;
}

export function TypeDialog({ type, onClose }: TypeDialogProps): ReactElement {
  const session = useSession();
  const types = useProgramTypes();
  const [color, setColor] = useState(type?.color ?? suggestTypeColor(types));
  const [removalError, setRemovalError] = useState<string | null>(null);

  function saveType(name: string): Result {
    return submitProgramTypes(
      session,
      type ? updateProgramType(types, type.key, { name, color }) : addProgramType(types, name, color),
    );
  }

  function removeType(typeKey: string): void {
    const result = submitProgramTypes(session, removeProgramType(session.getDocument(), typeKey));
    if (result.ok) onClose();
    else setRemovalError(result.reason);
  }

  return (
    <NameDialog
      title={type ? 'Edit type' : 'Add a type'}
      initialName={type?.name}
      placeholder="Hotel"
      confirmLabel={type ? 'Save' : 'Add'}
      onSubmit={saveType}
      onClose={onClose}
    >
      <ColorSwatches label="Colour" value={color} onChange={setColor} />
      {type && (
        <Button
          label="Remove this type"
          variant="link"
          className="self-start"
          onPress={() => removeType(type.key)}
        />
      )}
      <ErrorText message={removalError} />
    </NameDialog>
  );
}
