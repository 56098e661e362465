import { formatLevel } from '@basswood/core/section';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/Text';
import { useUnits } from '~/features/editor/session/hooks';
import { usePane } from '~/features/editor/viewport/use-pane';
import { WorldAnchor } from '~/features/editor/viewport/WorldAnchor';
import { listBorderCorners } from '~/three/section/plane-layer';
import { useMeasurements, useModelBounds, useSectionState } from './hooks';
import type { LabelBox } from './label-layout';
import { selectSetting } from './section-store';
import { useVisibleLabels } from './use-visible-labels';

const LABEL_SIZE = { width: 60, height: 18 };

/** Labels the left end of each level line of a straight-on section. */
export function LevelLabels(): ReactNode {
  const units = useUnits();
  const levels = useMeasurements(usePane().optionId)?.levels ?? [];
  const [[x, y]] = listBorderCorners(useSectionState(selectSetting), useModelBounds());
  const labels = levels.map((level): LabelBox => ({ point: [x, y, level], ...LABEL_SIZE }));

  return useVisibleLabels(labels).map((index) => (
    <WorldAnchor key={index} point={labels[index].point}>
      <View className="pointer-events-none rounded-field border border-hairline bg-card px-1">
        <Text variant="caption" tone="ink" weight="bold">
          {formatLevel(levels[index], units)}
        </Text>
      </View>
    </WorldAnchor>
  ));
}
