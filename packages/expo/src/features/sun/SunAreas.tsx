import {
  listOptions,
  listOptionStrokes,
  type Option,
  type SceneDocument,
  type SketchStroke,
  type SunArea,
} from '@basswood/core/records';
import { canBecomeSunArea, findLoopAtPoint, measureOutlineArea } from '@basswood/core/sun';
import { formatArea } from '@basswood/core/units';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { IconButton } from '~/components/IconButton';
import { ListRow } from '~/components/ListRow';
import { Menu } from '~/components/Menu';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import {
  useCanEdit,
  useDocument,
  useEditorState,
  useSession,
  useTapHandler,
  useUnits,
} from '~/features/editor/session/hooks';
import type { PickResult } from '~/features/editor/session/types';
import { startLoopSketch } from '~/features/program/loop-sketch';
import { showToast } from '~/lib/toast';
import { formatShare, formatThreshold, toPercent } from './format';
import { useProbeTaps, useSunResults, useSunState } from './hooks';
import { openNewAreaDialog, revealSunArea, submitSunAreas } from './sun-actions';
import { getSunStore } from './sun-store';
import { SunAreaDialog } from './SunAreaDialog';

const PICK_HINT = 'Tap inside a closed sketch loop.';

function listUnusedLoops(document: SceneDocument, optionId: string): SketchStroke[] {
  function isUsed(loop: SketchStroke): boolean {
    const cornerKeys = new Set(loop.points.map(String));
    return document.scene.sunAreas.some((area) =>
      area.points.every((point) => cornerKeys.has(String(point))),
    );
  }
  return listOptionStrokes(document, optionId).filter((loop) => canBecomeSunArea(loop) && !isUsed(loop));
}

function OptionShareRow({ area, option }: { area: SunArea; option: Option }): ReactElement {
  const isCurrent = useEditorState((state) => state.optionId === option.id);
  const share = useSunResults((results) => results.areaShares[option.id]?.get(area.id));
  const weight = isCurrent ? 'heavy' : 'regular';
  return (
    <View
      accessible
      role="group"
      aria-label={`${area.name}, ${option.name}: ${formatShare(share)}`}
      className="flex-row items-center gap-3"
    >
      <Text variant="label" weight={weight} numberOfLines={1} className="flex-1">
        {option.name}
      </Text>
      <View className="h-2 w-28 overflow-hidden rounded-full bg-well">
        <View
          className={clsx('h-2 rounded-full', isCurrent ? 'bg-amber' : 'bg-plasterEdge')}
          style={{ width: `${toPercent(share ?? 0)}%` }}
        />
      </View>
      <Text variant="label" weight={weight} className="min-w-9 text-right">
        {formatShare(share)}
      </Text>
    </View>
  );
}

function SunAreaCard({ area, onEdit }: { area: SunArea; onEdit(): void }): ReactElement {
  const session = useSession();
  const options = useDocument(listOptions);
  const areaText = formatArea(measureOutlineArea(area.points), useUnits());
  const deleteArea = (): void => submitSunAreas(session, (areas) => areas.filter(({ id }) => id !== area.id));
  const menuLabel = `Actions for ${area.name}`;
  const menu = useCanEdit() && (
    <Menu
      label={menuLabel}
      items={[
        { label: 'Edit name and hours', icon: 'pencil-outline', onSelect: onEdit },
        { label: 'Delete', icon: 'trash-can-outline', isDanger: true, onSelect: deleteArea },
      ]}
      className="-mr-3"
      renderTrigger={(openMenu) => (
        <IconButton variant="flat" icon="dots-vertical" tone="muted" label={menuLabel} onPress={openMenu} />
      )}
    />
  );

  return (
    <View className="-mt-2 gap-1">
      <ListRow
        title={area.name}
        subtitle={`Share of ${areaText} that gets ${formatThreshold(area)}`}
        trailing={
          <View className="flex-row">
            <IconButton
              variant="flat"
              icon="eye-outline"
              tone="muted"
              label={`Show ${area.name}`}
              onPress={() => revealSunArea(session, area)}
            />
            {menu}
          </View>
        }
      />
      {options.map((option) => (
        <OptionShareRow key={option.id} area={area} option={option} />
      ))}
    </View>
  );
}

/** Lists the sun areas. It also routes viewport taps: to a loop while one is being chosen, otherwise to the probe. */
export function SunAreas(): ReactElement | null {
  const session = useSession();
  const canEdit = useCanEdit();
  const optionId = useEditorState((state) => state.optionId);
  const areas = useDocument((document) => document.scene.sunAreas);
  const loops = useDocument((document) => listUnusedLoops(document, optionId));
  const canProbe = useEditorState(
    (state) => (state.isSunHoursVisible || !state.isWalking) && state.tool === null && !state.comparison,
  );
  const [isPicking, setIsPicking] = useState(false);
  const editedArea = useSunState((state) => state.editedArea);
  const setEditedArea = (area: SunArea | null): void => getSunStore(session).setState({ editedArea: area });

  function startArea(loop: SketchStroke): void {
    setIsPicking(false);
    openNewAreaDialog(session, loop);
  }

  function pickLoop({ point }: PickResult): void {
    const loop = point && findLoopAtPoint(loops, point);
    if (loop) startArea(loop);
    else showToast(PICK_HINT);
  }

  function addArea(): void {
    if (loops.length === 1) startArea(loops[0]);
    else setIsPicking(true);
  }

  useProbeTaps(canProbe && !isPicking);
  useTapHandler(isPicking ? { hint: PICK_HINT, onTap: pickLoop } : null);
  if (areas.length === 0 && !canEdit) return null;

  const emptyText = 'Outline a garden or a yard, and see how much sun each option leaves it.';
  const caption =
    areas.length > 0 ? 'Indicative: direct sun under a clear sky, without trees or terrain.' : emptyText;
  return (
    <PanelSection title="Sun areas">
      {areas.map((area) => (
        <SunAreaCard key={area.id} area={area} onEdit={() => setEditedArea(area)} />
      ))}
      <Text variant={isPicking ? 'label' : 'caption'}>{isPicking ? PICK_HINT : caption}</Text>
      {isPicking && <Button label="Cancel" size="compact" onPress={() => setIsPicking(false)} />}
      {canEdit && !isPicking && (
        <>
          {loops.length > 0 && <Button label="Add a sun area" icon="plus" size="compact" onPress={addArea} />}
          <Button
            label="Sketch a loop"
            icon="draw"
            size="compact"
            onPress={() => startLoopSketch(session, (loop) => openNewAreaDialog(session, loop))}
          />
        </>
      )}
      {editedArea && <SunAreaDialog area={editedArea} onClose={() => setEditedArea(null)} />}
    </PanelSection>
  );
}
