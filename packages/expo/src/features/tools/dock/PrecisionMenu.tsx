import type { ToolSettings } from '@basswood/core/tools';
import type { ReactElement } from 'react';
import { IconButton } from '~/components/IconButton';
import { Menu, type MenuItem } from '~/components/Menu';
import { useEditorState, useSession } from '~/features/editor/session/hooks';
import { useToolController } from '../hooks';
import { TOOLS } from '../tool-catalog';

/** The tape measure and the grid's alignment. Neither changes the scene, so viewers have them too. */
export function PrecisionMenu(): ReactElement {
  const { store } = useSession();
  const { setTool, changeSettings } = useToolController();

  const isMeasuring = useEditorState((state) => state.tool === 'measure');
  const isGridAligned = useEditorState(
    (state) => state.gridAngle !== 0 || state.gridOrigin.some((value) => value !== 0),
  );

  function startMeasuring(measureMode: ToolSettings['measureMode']): void {
    changeSettings({ measureMode });
    setTool('measure');
  }

  const items: MenuItem[] = [
    { label: 'Tape measure', icon: 'tape-measure', onSelect: () => startMeasuring('distance') },
    { label: 'Align grid to an edge', icon: 'angle-acute', onSelect: () => startMeasuring('alignGrid') },
    {
      label: 'Reset grid',
      icon: 'grid',
      isDisabled: !isGridAligned,
      onSelect: () => store.setState({ gridOrigin: [0, 0, 0], gridAngle: 0 }),
    },
  ];

  const { label, icon } = TOOLS.measure;
  return (
    <Menu
      label={label}
      items={items}
      renderTrigger={(openMenu) => (
        <IconButton label={label} icon={icon} isActive={isMeasuring} onPress={openMenu} />
      )}
    />
  );
}
