import type { EditorFeature } from '~/features/editor/session/types';

export const exportFeature: EditorFeature = {};
