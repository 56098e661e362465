import { chooseScaleBar } from '@basswood/core/section';
import { clsx } from 'clsx';
import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/Text';
import { useUnits } from '~/features/editor/session/hooks';
import { usePane } from '~/features/editor/viewport/use-pane';

/** In layout points. */
const MAX_BAR_WIDTH = 96;

export function ScaleBar(): ReactElement {
  const pane = usePane();
  const metresPerPoint = useSyncExternalStore(pane.subscribe, () => {
    const view = pane.getView();
    return view.getMetresPerPoint(view.pose.distance);
  });
  const { length, segmentCount, label } = chooseScaleBar(MAX_BAR_WIDTH * metresPerPoint, useUnits());

  return (
    <View accessible role="img" aria-label={`Scale bar, ${label}`} className="flex-row items-center gap-1.5">
      <View
        testID="scale-bar"
        className="h-1.5 flex-row border border-ink"
        style={{ width: length / metresPerPoint || 0 }}
      >
        {Array.from({ length: segmentCount }, (_, index) => (
          <View key={index} className={clsx('flex-1', index % 2 === 0 && 'bg-ink')} />
        ))}
      </View>
      <Text variant="caption" tone="ink">
        {label}
      </Text>
    </View>
  );
}
