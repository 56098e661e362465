import type { ReactElement } from 'react';
import { useCanEdit, useEditorState } from '~/features/editor/session/hooks';
import { useToolController } from '../hooks';
import { MODELLING_TOOL_IDS, TOOLS } from '../tool-catalog';
import { DockButton } from './DockButton';

/** The eight tools. Pressing the active one puts it down. */
export function ToolButtons(): ReactElement[] {
  const { setTool } = useToolController();
  const activeToolId = useEditorState((state) => state.tool);
  const canEdit = useCanEdit();
  return MODELLING_TOOL_IDS.map((toolId) => (
    <DockButton
      key={toolId}
      label={TOOLS[toolId].label}
      icon={TOOLS[toolId].icon}
      shortcutKey={TOOLS[toolId].key}
      isActive={toolId === activeToolId}
      isDisabled={!canEdit}
      onPress={() => setTool(toolId === activeToolId ? null : toolId)}
    />
  ));
}
