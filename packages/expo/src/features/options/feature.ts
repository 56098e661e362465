import type { EditorFeature } from '~/features/editor/session/types';
import { OptionsPanel } from './OptionsPanel';

export const optionsFeature: EditorFeature = { panels: { options: OptionsPanel } };
