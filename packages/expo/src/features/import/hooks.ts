import { useStore } from 'zustand';
import { useSession } from '~/features/editor/session/hooks';
import { getImportController, type ImportState } from './import-controller';
import { getReferenceStore, type ReferenceState } from './reference-store';

export function useReferenceState<Value>(selector: (state: ReferenceState) => Value): Value {
  return useStore(getReferenceStore(useSession()), selector);
}

export function useImportState<Value>(selector: (state: ImportState) => Value): Value {
  return useStore(getImportController(useSession()).store, selector);
}
