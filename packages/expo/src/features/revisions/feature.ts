import type { EditorFeature } from '~/features/editor/session/types';
import { PluginsPanel } from './PluginsPanel';
import { attachRevisionAnnouncements } from './revision-actions';

export const revisionsFeature: EditorFeature = {
  panels: { revisions: PluginsPanel },
  attach: attachRevisionAnnouncements,
};
