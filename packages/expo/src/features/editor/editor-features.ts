import { compareFeature } from '~/features/compare/feature';
import { componentsFeature } from '~/features/components/feature';
import { exportFeature } from '~/features/export/feature';
import { headsetFeature } from '~/features/headset/feature';
import { importFeature } from '~/features/import/feature';
import { inspectorFeature } from '~/features/inspector/feature';
import { mapFeature } from '~/features/map/feature';
import { optionsFeature } from '~/features/options/feature';
import { presenceFeature } from '~/features/presence/feature';
import { programFeature } from '~/features/program/feature';
import { revisionsFeature } from '~/features/revisions/feature';
import { sectionFeature } from '~/features/section/feature';
import { sunFeature } from '~/features/sun/feature';
import { toolsFeature } from '~/features/tools/feature';
import { SharePanel } from './panel/SharePanel';
import { attachPoseSaving } from './session/saved-pose';
import { attachPresenceSharing } from './session/presence-sharing';
import { attachThumbnailUpload } from './session/thumbnail-upload';
import type { EditorFeature } from './session/types';
import { getWalkController } from './walk/walk-controller';

/** Overlays stack in this order, so the tools' dimension pills are on top. */
export const EDITOR_FEATURES: readonly EditorFeature[] = [
  { attach: attachPoseSaving },
  { attach: attachPresenceSharing },
  { attach: attachThumbnailUpload },
  { attach: (session) => getWalkController(session).attach() },
  { panels: { share: SharePanel } },
  importFeature,
  exportFeature,
  revisionsFeature,
  mapFeature,
  sunFeature,
  sectionFeature,
  programFeature,
  optionsFeature,
  presenceFeature,
  headsetFeature,
  compareFeature,
  inspectorFeature,
  componentsFeature,
  toolsFeature,
];
