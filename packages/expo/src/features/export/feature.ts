import type { EditorFeature } from '~/features/editor/session/types';
import { ExportPanel } from './ExportPanel';

export const exportFeature: EditorFeature = { panels: { export: ExportPanel } };
