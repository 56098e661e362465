import type { Ring } from '@basswood/core/math';
import { createAssignTypeEdits } from '@basswood/core/program';
import type { ProgramType, Result, Volume } from '@basswood/core/records';
import type { EditorSession } from '~/features/editor/session/types';

export function submitAssignType(
  session: EditorSession,
  volumes: readonly Volume[],
  typeKey: string | null,
): void {
  const edits = createAssignTypeEdits(volumes, typeKey);
  if (edits.length > 0) session.submitEdits(edits, { label: 'Assign program' });
}

/** Saves `programTypes` if it is a success. Returns any failure, for the form to show beside its field. */
export function submitProgramTypes(session: EditorSession, programTypes: Result<ProgramType[]>): Result {
  if (!programTypes.ok) return programTypes;
  return session.client.submitEdits(
    [{ op: 'update', entity: 'scene', fields: { programTypes: programTypes.value } }],
    {
      label: 'Edit program types',
    },
  );
}

export function submitSiteOutline(session: EditorSession, siteOutline: Ring | null): void {
  session.submitEdits([{ op: 'update', entity: 'scene', fields: { siteOutline } }], {
    label: 'Site outline',
  });
}
