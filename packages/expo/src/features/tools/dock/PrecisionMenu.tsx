import type { ToolSettings } from '@basswood/core/tools';
import type { ReactElement } from 'react';
import { IconButton } from '~/components/IconButton';
import { Menu, type MenuItem } from '~/components/Menu';
import { useEditorState, useSession } from '~/features/editor/session/hooks';
import { useToolController, useToolSettings } from '../hooks';
import { TOOLS } from '../tool-catalog';

/** The tape measure, the grid and snapping. None changes the scene, so viewers have them too. */
export function PrecisionMenu(): ReactElement {
  const { store } = useSession();
  const { setTool } = useToolController();
  const [{ isSnapEnabled }, changeSettings] = useToolSettings();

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
    {
      label: isSnapEnabled ? 'Turn snapping off' : 'Turn snapping on',
      icon: 'magnet',
      hasDividerAbove: true,
      onSelect: () => changeSettings({ isSnapEnabled: !isSnapEnabled }),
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
