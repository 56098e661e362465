import { getOffsetRange } from '@basswood/core/section';
import { formatLength } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LengthField } from '~/components/LengthField';
import { Slider } from '~/components/Slider';
import { Text } from '~/components/Text';
import { useSession, useUnits } from '~/features/editor/session/hooks';
import { useModelBounds, usePlaneDrag, useSectionState } from './hooks';
import { OFFSET_STEPS } from './offset-snapping';
import { saveSection, setOffset } from './section-actions';
import { selectSetting } from './section-store';

/** As a fraction of the slider's range. */
const SNAP_RADIUS_RATIO = 0.015;

export function OffsetControl(): ReactElement {
  const session = useSession();
  const units = useUnits();
  const setting = useSectionState(selectSetting);
  const dragPlane = usePlaneDrag();
  const { min, max } = getOffsetRange(setting, useModelBounds());
  const step = OFFSET_STEPS[units];
  const snapRadius = (max - min) * SNAP_RADIUS_RATIO;

  return (
    <View className="flex-row items-start gap-3">
      <View className="flex-1">
        <Slider
          label="Offset slider"
          value={setting.offset}
          valueText={formatLength(setting.offset, units)}
          min={min}
          max={max}
          step={step}
          // A shorter step would snap back to the floor that it left.
          keyStep={Math.ceil(snapRadius / step + 1) * step}
          onChange={(offset) => dragPlane(offset, snapRadius)}
          onRelease={() => saveSection(session)}
        />
        <View className="pointer-events-none -mt-2 flex-row justify-between">
          <Text variant="caption">{formatLength(min, units)}</Text>
          <Text variant="caption">{formatLength(max, units)}</Text>
        </View>
      </View>
      <LengthField
        label="Offset"
        prefix={setting.axis.toUpperCase()}
        value={setting.offset}
        units={units}
        onCommit={(offset) => setOffset(session, offset)}
        className="w-28"
      />
    </View>
  );
}
