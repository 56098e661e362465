import type { Ring } from '@basswood/core/math';
import { listSiteOutlines, measureFootprint, measureSiteArea } from '@basswood/core/program';
import type { SceneDocument } from '@basswood/core/records';
import { formatArea, formatNumber } from '@basswood/core/units';
import { memo, useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Menu } from '~/components/Menu';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import {
  useCanEdit,
  useDocument,
  useEditorState,
  useSession,
  useUnits,
} from '~/features/editor/session/hooks';
import type { EditorSession } from '~/features/editor/session/types';
import { showToast } from '~/lib/toast';
import { FigureLine } from './FigureLine';
import { startLoopSketch } from './loop-sketch';
import { submitSiteOutline } from './program-actions';

function SiteFigures({ outline, floorArea }: { outline: Ring; floorArea: number }): ReactElement {
  const units = useUnits();
  const optionId = useEditorState((state) => state.optionId);
  const { solids } = useSession();
  // The footprint is not incremental, so it follows finished gestures and not each step of a drag.
  const footprint = useDocument(
    useCallback(() => measureFootprint(solids.getSolid(optionId), outline), [solids, optionId, outline]),
  );
  const siteArea = measureSiteArea(outline);
  const divideBySiteArea = (area: number): number => (siteArea > 0 ? area / siteArea : 0);
  return (
    <View>
      <FigureLine label="Site area" value={formatArea(siteArea, units)} />
      <FigureLine
        label="Coverage"
        detail={formatArea(footprint, units)}
        value={`${formatNumber(100 * divideBySiteArea(footprint), 1)}%`}
      />
      <FigureLine label="Plot ratio" value={formatNumber(divideBySiteArea(floorArea), 2)} />
    </View>
  );
}

/** The site belongs to the whole scene, so a loop of any option can outline it. */
function listSceneOutlines({ strokes }: SceneDocument): ReturnType<typeof listSiteOutlines> {
  return listSiteOutlines([...strokes.values()]);
}

function sketchSiteOutline(session: EditorSession): void {
  startLoopSketch(session, (loop) => {
    const [site] = listSiteOutlines([loop]);
    if (site) submitSiteOutline(session, site.outline);
    else showToast('That loop encloses too little ground for a site.');
    session.store.setState({ panel: 'program' });
  });
}

const OutlineMenu = memo(function OutlineMenu({ label }: { label: string }): ReactElement {
  const session = useSession();
  const units = useUnits();
  const outlines = useDocument(listSceneOutlines);
  const loopItems = outlines.map(({ outline, area }) => ({
    label: `Loop of ${formatArea(area, units)}`,
    icon: 'vector-polygon' as const,
    onSelect: () => submitSiteOutline(session, outline),
  }));
  const sketchItem = {
    label: 'Sketch a loop',
    icon: 'draw' as const,
    onSelect: () => sketchSiteOutline(session),
  };
  return (
    <Menu
      label="Site outline"
      className="grow"
      items={[...loopItems, sketchItem]}
      renderTrigger={(openMenu) => <Button label={label} icon="vector-polygon" onPress={openMenu} />}
    />
  );
});

export function SiteSection({ floorArea }: { floorArea: number }): ReactElement | null {
  const session = useSession();
  const canEdit = useCanEdit();
  const outline = useDocument((document) => document.scene.siteOutline);
  if (!outline && !canEdit) return null;
  return (
    <PanelSection title="Site">
      {outline ? (
        <SiteFigures outline={outline} floorArea={floorArea} />
      ) : (
        <Text variant="caption" className="-mt-2">
          A closed sketch loop gives the site area, coverage and plot ratio.
        </Text>
      )}
      {canEdit && (
        <View className="flex-row gap-3">
          <OutlineMenu label={outline ? 'Change outline' : 'Set site outline'} />
          {outline && (
            <Button
              label="Remove"
              accessibilityLabel="Remove site outline"
              variant="link"
              onPress={() => submitSiteOutline(session, null)}
            />
          )}
        </View>
      )}
    </PanelSection>
  );
}
