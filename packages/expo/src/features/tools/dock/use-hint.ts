import { listOptionVolumes } from '@basswood/core/records';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useCanEdit, useDocument, useEditorState, useSession } from '~/features/editor/session/hooks';
import { useToolFeedback } from '../hooks';

function hasMouse(): boolean {
  return Platform.OS === 'web' && !window.matchMedia('(pointer: coarse)').matches;
}

/** Returns the line that says what to do next. */
export function useHint(): string {
  const tapHint = useStore(useSession().tapHandler, (handler) => handler?.hint);
  const toolHint = useToolFeedback(({ hint }) => hint);
  const hasTool = useEditorState((state) => state.tool !== null);
  const isWalking = useEditorState((state) => state.isWalking);
  const optionId = useEditorState((state) => state.optionId);
  const isEmpty = useDocument((document) => listOptionVolumes(document, optionId).length === 0);
  const hasImage = useDocument(({ references }) =>
    [...references.values()].some(({ type, hidden }) => type === 'image' && !hidden),
  );
  const canEdit = useCanEdit();

  function chooseHint(): string {
    if (hasTool) return toolHint;
    if (isWalking)
      return `Drag to look. Tap where to go, or use ${hasMouse() ? 'W, A, S and D' : 'the stick'}.`;
    if (!canEdit) return 'View only. Look around, measure and compare.';
    if (!isEmpty) return toolHint;
    return hasImage
      ? 'Pick Wall or Slab to trace. Plan view helps.'
      : 'Pick Box, then drag on the ground to start.';
  }

  const hint = tapHint ?? chooseHint();
  return hasMouse() ? hint.replace(/\bTap\b/g, 'Click').replace(/\btap\b/g, 'click') : hint;
}
