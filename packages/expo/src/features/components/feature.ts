import type { EditorFeature } from '~/features/editor/session/types';
import { ComponentsDrawer } from './ComponentsDrawer';

export const componentsFeature: EditorFeature = { ScreenOverlay: ComponentsDrawer };
