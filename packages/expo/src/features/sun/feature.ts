import type { EditorFeature } from '~/features/editor/session/types';
import { createSunGuideLayer } from '~/three/sun/sun-guide-layer';
import { createSunHoursLayer } from '~/three/sun/sun-hours-layer';
import { attachSunStudy } from './attach-sun';
import { getSunResultStore, getSunStore, isSunPathVisible, selectBandWidth } from './sun-store';
import { SunPanel } from './SunPanel';
import { SunPaneOverlay } from './SunPaneOverlay';
import { SunStudyBar } from './SunStudyBar';

export const sunFeature: EditorFeature = {
  panels: { sun: SunPanel },
  attach: attachSunStudy,
  createLayers(session, context) {
    const sunStore = getSunStore(session);
    const hoursLayer = createSunHoursLayer(
      {
        getMap: (optionId) => getSunResultStore(session).getState().maps[optionId],
        getBandWidth: () => selectBandWidth(sunStore.getState()),
      },
      context,
    );
    const guideLayer = createSunGuideLayer(() => ({
      ...sunStore.getState(),
      hasPath: isSunPathVisible(session.store.getState()),
    }));
    return [hoursLayer, guideLayer];
  },
  PaneOverlay: SunPaneOverlay,
  ScreenOverlay: SunStudyBar,
};
