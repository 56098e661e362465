import { listContextVolumes } from '@basswood/core/site';
import { normalizeTypedText, readNumber } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Slider } from '~/components/Slider';
import { Text } from '~/components/Text';
import { ValueField } from '~/components/ValueField';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useCanEdit, useDocument, useSession } from '~/features/editor/session/hooks';
import { getSunStore } from './sun-store';

/** Returns the same direction as an angle from -180 to 180 degrees. */
function wrapDegrees(degrees: number): number {
  return Math.abs(degrees) <= 180 ? degrees : degrees - 360 * Math.round(degrees / 360);
}

export function NorthControl({ northAngle }: { northAngle: number }): ReactElement {
  const session = useSession();
  const canEdit = useCanEdit();
  const hasContext = useDocument(listContextVolumes).length > 0;
  const angle = Number(wrapDegrees(northAngle).toFixed(2));

  function commitAngle(degrees: number): void {
    const fields = { northAngle: wrapDegrees(degrees) };
    session.submitEdits([{ op: 'update', entity: 'scene', fields }], { label: 'Turn north' });
    getSunStore(session).setState({ northPreview: null });
  }

  if (hasContext) {
    return (
      <PanelSection>
        <Text variant="caption">The map sets north. It can be turned in a scene without map buildings.</Text>
      </PanelSection>
    );
  }
  return (
    <PanelSection title="North, turned clockwise">
      <View className="flex-row items-start gap-2">
        <Slider
          label="Turn north"
          min={-180}
          max={180}
          step={1}
          value={angle}
          valueText={`${angle}°`}
          highlightedRange={{ min: Math.min(0, angle), max: Math.max(0, angle) }}
          onChange={(northPreview) => getSunStore(session).setState({ northPreview })}
          onRelease={commitAngle}
          isDisabled={!canEdit}
          className="flex-1"
        />
        <ValueField
          label="North angle"
          text={String(angle)}
          suffix="°"
          read={(text) => readNumber(normalizeTypedText(text).replace(/°$/, ''))}
          onCommit={commitAngle}
          isDisabled={!canEdit}
          className="w-20"
        />
      </View>
    </PanelSection>
  );
}
