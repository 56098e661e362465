import { PALETTE_CELLS, type PaletteButtonId } from '@basswood/core/headset';
import {
  canEditScene,
  COMPONENT_TYPES,
  getComponentFamily,
  getVolumeLabel,
  listOptions,
  type ComponentFamily,
  type ToolId,
} from '@basswood/core/records';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { IconName } from '~/components/Icon';
import type { EditorSession } from '~/features/editor/session/types';
import { TOOLS } from '~/features/tools/tool-catalog';
import { getToolController } from '~/features/tools/tool-controller';
import type { PaletteButtonAppearance, PaletteContent } from '~/three/headset/palette';
import type { Locomotion } from './locomotion';

const NAVIGATION_HINT =
  'Grip to move the model, or use both grips to turn and scale it. Push the stick to teleport.';
const COMPONENT_ICONS: Record<ComponentFamily, IconName> = {
  door: 'door',
  window: 'window-closed-variant',
  stair: 'stairs',
  column: 'pillar',
  furniture: 'sofa-outline',
};

interface PaletteButton extends Omit<PaletteButtonAppearance, 'glyph'> {
  icon: IconName;
  onPress(): void;
}

function createToolButton({ store, client }: EditorSession, toolId: ToolId): PaletteButton {
  const isActive = store.getState().tool === toolId;
  const isDisabled = !canEditScene(client.getStatus().role);
  return {
    ...TOOLS[toolId],
    isActive,
    isDisabled,
    onPress: () => store.setState({ tool: isActive ? null : toolId }),
  };
}

/** Pressing the active button again chooses the family's next preset. */
function createComponentButton(session: EditorSession, family: ComponentFamily): PaletteButton {
  const tools = getToolController(session);
  const presets = COMPONENT_TYPES.filter((type) => getComponentFamily(type) === family);
  const activeIndex =
    tools.getTool() === 'component' ? presets.indexOf(tools.getSettings().componentType) : -1;
  const componentType = presets[Math.max(0, activeIndex)];
  return {
    ...createToolButton(session, 'component'),
    label:
      componentType === 'furniture'
        ? 'Furniture'
        : getVolumeLabel({ kind: 'component', csgOp: 'add', componentType }),
    icon: COMPONENT_ICONS[family],
    isActive: activeIndex >= 0,
    onPress() {
      tools.changeSettings({ componentType: presets[(activeIndex + 1) % presets.length] });
      tools.setTool('component');
    },
  };
}

function createOptionButton(
  session: EditorSession,
  label: string,
  icon: IconName,
  step: number,
): PaletteButton {
  const optionIds = listOptions(session.getDocument()).map((option) => option.id);
  const optionId: string | undefined = optionIds[optionIds.indexOf(session.store.getState().optionId) + step];
  return { label, icon, isDisabled: !optionId, onPress: () => session.switchOption(optionId) };
}

export function createPaletteButton(
  session: EditorSession,
  locomotion: Locomotion,
  id: PaletteButtonId,
): PaletteButton {
  const { client, store } = session;
  const { canUndo, canRedo, role } = client.getStatus();
  const tools = getToolController(session);
  switch (id) {
    case 'undo':
      return { label: 'Undo', icon: 'undo', isDisabled: !canUndo, onPress: () => client.undo() };
    case 'redo':
      return { label: 'Redo', icon: 'redo', isDisabled: !canRedo, onPress: () => client.redo() };
    case 'delete': {
      const isDisabled = !canEditScene(role) || store.getState().selection.length === 0;
      return {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDisabled,
        onPress: tools.commands.deleteSelection,
      };
    }
    case 'done': {
      const isDisabled = !tools.getFeedback().actions.some((action) => action.id === 'done');
      return { label: 'Done', icon: 'check', isDisabled, onPress: () => tools.runAction('done') };
    }
    case 'previousOption':
      return createOptionButton(session, 'Previous option', 'chevron-left', -1);
    case 'nextOption':
      return createOptionButton(session, 'Next option', 'chevron-right', 1);
    case 'scale':
      return locomotion.getPlacement().scale === 1
        ? { label: 'On the table', icon: 'table-furniture', onPress: locomotion.toggleFullSize }
        : { label: 'Full size', icon: 'walk', onPress: locomotion.toggleFullSize };
    case 'door':
    case 'window':
    case 'stair':
    case 'column':
    case 'furniture':
      return createComponentButton(session, id);
    default:
      return createToolButton(session, id);
  }
}

export function createPaletteContent(
  session: EditorSession,
  locomotion: Locomotion,
  hoveredId: PaletteButtonId | null,
): PaletteContent {
  const { optionId, tool } = session.store.getState();
  return {
    title: session.getDocument().options.get(optionId)?.name ?? '',
    hint: tool ? getToolController(session).getFeedback().hint : NAVIGATION_HINT,
    iconFontFamily: MaterialCommunityIcons.getFontFamily(),
    hoveredId,
    buttons: PALETTE_CELLS.map(({ id }) => {
      const button = createPaletteButton(session, locomotion, id);
      return { ...button, glyph: String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[button.icon])) };
    }),
  };
}
