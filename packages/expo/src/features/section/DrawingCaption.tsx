import { describeSection, formatSectionArea } from '@basswood/core/section';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '~/components/IconButton';
import { Text } from '~/components/Text';
import { useDocument, useSession } from '~/features/editor/session/hooks';
import { usePane } from '~/features/editor/viewport/use-pane';
import { useMeasurements, useSectionState } from './hooks';
import { ScaleBar } from './ScaleBar';
import { setOffset } from './section-actions';
import { selectSetting } from './section-store';
import { useControlMargins } from './use-control-margins';

/** In metres. A plan height nearer than this to the plane belongs to the storey that is shown. */
const SAME_STOREY_DISTANCE = 1;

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
  const setting = useSectionState(selectSetting);
  const measurements = useMeasurements(usePane().optionId);
  const { top, left, right } = useControlMargins();

  const planHeights = setting.axis === 'z' ? (measurements?.planHeights ?? []) : [];
  const hasStoreys = planHeights.length > 1;
  const heightBelow = planHeights.filter((height) => height < setting.offset - SAME_STOREY_DISTANCE).pop();
  const heightAbove = planHeights.find((height) => height > setting.offset + SAME_STOREY_DISTANCE);

  return (
    <View pointerEvents="box-none" className="absolute items-center" style={{ top, left, right }}>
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
