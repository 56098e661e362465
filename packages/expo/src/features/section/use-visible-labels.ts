import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { usePane, type Pane } from '~/features/editor/viewport/use-pane';
import { selectVisibleLabels, type LabelBox } from './label-layout';

/** Returns the indices of the labels to show. A camera move re-renders only when they change. */
export function useVisibleLabels(labels: readonly LabelBox[]): number[] {
  const pane = usePane();
  const selectIndices = useShallow(({ getView }: Pane) => selectVisibleLabels(labels, getView()));
  return useSyncExternalStore(pane.subscribe, () => selectIndices(pane));
}
