import { canTakeProgram, programOf, type OptionProgram, type Program } from '@basswood/core/program';
import { listOptions, type ProgramType, type Volume } from '@basswood/core/records';
import { useDocument, useEditorState, useSession, useSolidValue } from '~/features/editor/session/hooks';
import { getProgramCache } from './program-cache';

/** Returns the areas of the current option, on each step of a drag too. */
export function useProgram(): Program {
  const optionId = useEditorState((state) => state.optionId);
  return useSolidValue(optionId, programOf);
}

export function useProgramTypes(): ProgramType[] {
  return useDocument((document) => document.scene.programTypes);
}

/** Returns every option with its areas, oldest first. */
export function useOptionPrograms(): OptionProgram[] {
  const readProgram = getProgramCache(useSession());
  const optionId = useEditorState((state) => state.optionId);
  const program = useProgram();
  return useDocument(listOptions).map((option) => ({
    option,
    program: option.id === optionId ? program : readProgram(option.id),
  }));
}

/** Returns those of `volumeIds` that can take a program type. */
export function useAssignableVolumes(volumeIds: readonly string[]): Volume[] {
  return useDocument((document) =>
    volumeIds.flatMap((id) => document.volumes.get(id) ?? []).filter(canTakeProgram),
  );
}
