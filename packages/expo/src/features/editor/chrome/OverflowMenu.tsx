import type { ReactElement } from 'react';
import type { IconName } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { Menu } from '~/components/Menu';
import type { PanelId } from '~/store/editor-store';
import { useSession } from '../session/hooks';

const ENTRIES: { panel: PanelId; label: string; icon: IconName; hasDividerAbove?: boolean }[] = [
  { panel: 'options', label: 'Options', icon: 'layers-triple-outline' },
  { panel: 'volumes', label: 'Volumes', icon: 'format-list-bulleted' },
  { panel: 'import', label: 'Import', icon: 'tray-arrow-down', hasDividerAbove: true },
  { panel: 'map', label: 'Map context', icon: 'map-outline' },
  { panel: 'sun', label: 'Sun study', icon: 'white-balance-sunny', hasDividerAbove: true },
  { panel: 'section', label: 'Section', icon: 'flip-vertical' },
  { panel: 'program', label: 'Program', icon: 'chart-bar' },
  { panel: 'export', label: 'Export', icon: 'tray-arrow-up', hasDividerAbove: true },
  { panel: 'revisions', label: 'Plugins', icon: 'power-plug-outline' },
  { panel: 'share', label: 'Share', icon: 'account-plus-outline' },
];

export function OverflowMenu(): ReactElement {
  const { store } = useSession();
  return (
    <Menu
      label="Scene menu"
      items={ENTRIES.map(({ panel, ...item }) => ({ ...item, onSelect: () => store.setState({ panel }) }))}
      renderTrigger={(openMenu) => (
        <IconButton icon="dots-horizontal" label="Scene menu" onPress={openMenu} />
      )}
    />
  );
}
