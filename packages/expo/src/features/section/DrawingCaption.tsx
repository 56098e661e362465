import { describeSection, formatSectionArea } from '@basswood/core/section';
import { listContextVolumes } from '@basswood/core/site';
import { clsx } from 'clsx';
import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '~/components/IconButton';
import { Text } from '~/components/Text';
import { useDocument, useSession } from '~/features/editor/session/hooks';
import { useEditorLayout } from '~/features/editor/use-editor-layout';
import { usePane } from '~/features/editor/viewport/use-pane';
import { useMeasurements, useSectionState } from './hooks';
import { ScaleBar } from './ScaleBar';
import { setOffset } from './section-actions';
import { selectSetting } from './section-store';
import { useControlMargins } from './use-control-margins';

/** In metres. A plan height nearer than this to the plane belongs to the storey that is shown. */
const SAME_STOREY_DISTANCE = 1;
const MAP_CREDIT_HEIGHT = 26;

interface StoreyButtonProps {
  direction: 'up' | 'down';
  /** Undefined when there is no storey in that direction. */
  height: number | undefined;
}

function StoreyButton({ direction, height }: StoreyButtonProps): ReactElement {
  const session = useSession();
  return (
    <IconButton
      variant="flat"
      icon={`chevron-${direction}`}
      label={direction === 'up' ? 'Floor above' : 'Floor below'}
      isDisabled={height === undefined}
      onPress={() => height !== undefined && setOffset(session, height)}
    />
  );
}

/** Titles a straight-on view, gives its scale and cut area, and steps between storeys. */
export function DrawingCaption(): ReactElement {
  const { units, northAngle } = useDocument((document) => document.scene);
  const hasMapCredit = useDocument(listContextVolumes).length > 0;
  const setting = useSectionState(selectSetting);
  const pane = usePane();
  const measurements = useMeasurements(pane.optionId);
  const { top, bottom } = useControlMargins();
  const { isStacked } = useEditorLayout();
  const width = useSyncExternalStore(pane.subscribe, () => 2 * pane.getView().center.x);
  // The top of a Compare pane holds the option's name, and that of an upright phone the rail.
  const position =
    pane.role === 'single' && !isStacked
      ? { top }
      : { bottom: bottom + (hasMapCredit ? MAP_CREDIT_HEIGHT : 0) };

  const planHeights = setting.axis === 'z' ? (measurements?.planHeights ?? []) : [];
  const hasStoreys = planHeights.length > 1;
  const heightBelow = planHeights.filter((height) => height < setting.offset - SAME_STOREY_DISTANCE).pop();
  const heightAbove = planHeights.find((height) => height > setting.offset + SAME_STOREY_DISTANCE);

  return (
    <View pointerEvents="box-none" className="absolute left-0 items-center" style={{ ...position, width }}>
      <View
        className={clsx(
          'flex-row items-center rounded-card border border-hairline bg-card py-1',
          !hasStoreys && 'px-3',
        )}
      >
        {hasStoreys && <StoreyButton direction="down" height={heightBelow} />}
        <View className="items-center">
          <Text variant="label" weight="heavy">
            {describeSection(setting, units, northAngle)}
          </Text>
          <View className="flex-row items-center gap-3">
            <ScaleBar />
            {measurements && (
              <Text variant="caption">Cut area {formatSectionArea(measurements.cutArea, units)}</Text>
            )}
          </View>
        </View>
        {hasStoreys && <StoreyButton direction="up" height={heightAbove} />}
      </View>
    </View>
  );
}
