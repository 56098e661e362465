import type { ToolController, ToolFeedback, ToolSettings } from '@basswood/core/tools';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '~/features/editor/session/hooks';
import { getToolController } from './tool-controller';

export function useToolController(): ToolController {
  return getToolController(useSession());
}

/** The feedback changes on every pointer move, so this re-renders only when the selected part differs shallowly. */
export function useToolFeedback<Value>(selector: (feedback: ToolFeedback) => Value): Value {
  const controller = useToolController();
  const selectValue = useShallow(selector);
  return useSyncExternalStore(controller.subscribe, () => selectValue(controller.getFeedback()));
}

export function useToolSettings(): [ToolSettings, ToolController['changeSettings']] {
  const { subscribe, getSettings, changeSettings } = useToolController();
  return [useSyncExternalStore(subscribe, getSettings), changeSettings];
}
