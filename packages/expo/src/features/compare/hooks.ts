import { abbreviateOptionName } from '@basswood/core/options';
import { programOf, type Program } from '@basswood/core/program';
import { listOptions } from '@basswood/core/records';
import { useStore } from 'zustand';
import { useDocument, useEditorState, useSession, useSolidValue } from '~/features/editor/session/hooks';
import { getPaneOptionId } from '~/store/editor-store';
import { getComparisonStore, type ComparisonState } from './comparison-store';

interface ComparedOption {
  optionId: string;
  name: string;
  shortName: string;
  program: Program;
}

export function useComparisonState<Value>(selector: (state: ComparisonState) => Value): Value {
  return useStore(getComparisonStore(useSession()), selector);
}

export function useComparedOption(role: 'before' | 'after'): ComparedOption {
  const optionId = useEditorState((state) => getPaneOptionId(state, role));
  const options = useDocument(listOptions);
  const name = options.find((option) => option.id === optionId)?.name ?? '';
  return {
    optionId,
    name,
    shortName: abbreviateOptionName(name, options),
    program: useSolidValue(optionId, programOf),
  };
}
