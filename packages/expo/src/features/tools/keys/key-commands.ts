import { canEditScene } from '@basswood/core/records';
import type { EditorSession } from '~/features/editor/session/types';
import { getValueEntryStore } from '../dimensions/value-entry-store';
import { MODELLING_TOOL_IDS, TOOLS } from '../tool-catalog';
import { getToolController } from '../tool-controller';
import type { KeyPress } from './types';

type KeyCommand = (() => unknown) | undefined;

const WALK_KEYS = ['w', 'a', 's', 'd'];

/** Escape drops the gesture, then the tool, then the selection. */
function stepBack(session: EditorSession): void {
  const controller = getToolController(session);
  if (controller.cancelGesture()) return;
  if (controller.getTool()) controller.setTool(null);
  else session.store.setState({ selection: [] });
}

function findShortcut(session: EditorSession, { key, hasShiftKey }: KeyPress): KeyCommand {
  const { commands, runAction } = getToolController(session);
  const { redo } = session.client;
  // In the middle of a gesture, what people want undone is that gesture.
  const undo = (): unknown => runAction('cancel') || session.client.undo();
  const shortcuts: Record<string, KeyCommand> = {
    z: hasShiftKey ? redo : undo,
    y: redo,
    a: commands.selectAll,
    c: commands.copySelection,
    v: commands.pasteClipboard,
    d: commands.duplicateSelection,
  };
  return shortcuts[key];
}

/** A digit starts typing the first dimension, and × or * the number of copies. */
function findTypingCommand(session: EditorSession, key: string): KeyCommand {
  const dimensions = getToolController(session)
    .getFeedback()
    .dimensions.filter(({ isEditable }) => isEditable);
  const isCount = /^[x×*]$/.test(key);
  const dimension = isCount ? dimensions.find(({ kind }) => kind === 'count') : dimensions[0];
  if (!dimension || !(isCount || /^[\d.,-]$/.test(key))) return undefined;
  return () =>
    getValueEntryStore(session).setState({ dimensionId: dimension.id, typedText: isCount ? '' : key }, true);
}

function findEditingCommand(session: EditorSession, press: KeyPress): KeyCommand {
  if (press.hasCommandKey) return findShortcut(session, press);
  const { key } = press;
  const controller = getToolController(session);
  if (key === 'delete' || key === 'backspace')
    return () => controller.cancelGesture() || controller.commands.deleteSelection();
  if (key === 'r') return () => controller.runAction('turn');
  if (session.store.getState().isWalking && WALK_KEYS.includes(key)) return undefined;
  const toolId = MODELLING_TOOL_IDS.find((id) => TOOLS[id].key?.toLowerCase() === key);
  return toolId ? () => controller.setTool(toolId) : findTypingCommand(session, key);
}

function findViewingCommand(session: EditorSession, { key, hasCommandKey }: KeyPress): KeyCommand {
  const controller = getToolController(session);
  if (hasCommandKey) return undefined;
  if (key === 'escape') return () => stepBack(session);
  if (key === 'enter') return () => controller.runAction('done');
  if (key !== TOOLS.measure.key?.toLowerCase()) return undefined;
  return () => {
    controller.changeSettings({ measureMode: 'distance' });
    controller.setTool('measure');
  };
}

export function runKeyCommand(session: EditorSession, press: KeyPress): boolean {
  if (session.store.getState().comparison) return false;
  const canEdit = canEditScene(session.client.getStatus().role);
  const command =
    findViewingCommand(session, press) ?? (canEdit ? findEditingCommand(session, press) : undefined);
  command?.();
  return command !== undefined;
}
