import { programOf, type Program } from '@basswood/core/program';
import { defineSessionValue } from '~/features/editor/session/session-value';

/**
 * Returns a function that gives the areas of an option that is not being edited here. They outlive its solid, which
 * a large scene evicts, so that a table over many options does not rebuild those solids on each step of a drag.
 */
export const getProgramCache = defineSessionValue(({ client, solids }) => {
  const programs = new Map<string | null, Program>();
  client.subscribe('change', ({ volume }) => {
    for (const { optionId } of volume.put.concat(volume.removed)) programs.delete(optionId);
  });
  return function readProgram(optionId: string): Program {
    const program = programs.get(optionId) ?? programOf(solids.getSolid(optionId));
    programs.set(optionId, program);
    return program;
  };
});
