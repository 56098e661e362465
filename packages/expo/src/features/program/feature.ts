import type { EditorFeature } from '~/features/editor/session/types';
import { createPlateLayer } from '~/three/program/plate-layer';
import { createSiteLayer } from '~/three/program/site-layer';
import { getAuditStore } from './audit-store';
import { ProgramPanel } from './ProgramPanel';

export const programFeature: EditorFeature = {
  panels: { program: ProgramPanel },
  attach: (session) => getAuditStore(session).subscribe(session.requestFrame),
  createLayers: (session, context) => [
    createSiteLayer(),
    createPlateLayer(context, getAuditStore(session).getState),
  ],
};
