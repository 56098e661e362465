import { getVolumeLabel, type SceneDocument } from '@basswood/core/records';
import { formatDuration, type SunDay, type SunProbeResult } from '@basswood/core/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useDocument, useEditorState, useSession } from '~/features/editor/session/hooks';
import { getPaneOptionId } from '~/store/editor-store';
import { formatProbeHours, formatSiteTime } from './format';
import { useSunResults } from './hooks';
import { getSunStore } from './sun-store';

function getSourceLabel({ volumes, references }: SceneDocument, id: string): string {
  const volume = volumes.get(id);
  if (!volume) return references.get(id)?.name ?? 'New volume';
  return volume.kind === 'context' ? 'Neighbouring buildings' : getVolumeLabel(volume);
}

/** Sums the sources that have the same label, such as several unnamed walls. Longest first. */
function listShadeRows(document: SceneDocument, result: SunProbeResult): [label: string, hours: number][] {
  const hoursByLabel = new Map<string, number>();
  for (const { id, hours } of result.shadeSources) {
    const label = getSourceLabel(document, id);
    hoursByLabel.set(label, (hoursByLabel.get(label) ?? 0) + hours);
  }
  if (result.facingAwayHours > 0) hoursByLabel.set('Itself, facing away', result.facingAwayHours);
  return [...hoursByLabel].sort((a, b) => b[1] - a[1]);
}

export function ProbeDetails({ day }: { day: SunDay }): ReactElement | null {
  const session = useSession();
  const optionId = useEditorState((state) => getPaneOptionId(state, 'after'));
  const result = useSunResults((results) => results.probes[optionId]);
  const shadeRows = useDocument((document) => (result ? listShadeRows(document, result) : []));
  if (!result) return null;

  const litTimes = result.litIntervals.map(
    ({ startMs, endMs }) => `${formatSiteTime(day, startMs)}–${formatSiteTime(day, endMs)}`,
  );
  return (
    <PanelSection>
      <View role="status" className="gap-0.5">
        <View className="flex-row items-center">
          <Text variant="heading" className="flex-1">
            {formatProbeHours(result.hours)} here
          </Text>
          <Button
            variant="link"
            label="Clear"
            accessibilityLabel="Clear point"
            onPress={() => getSunStore(session).setState({ probe: null })}
            className="-my-3"
          />
        </View>
        {litTimes.length > 0 && (
          <Text variant="label" weight="regular">
            Lit {litTimes.join(', ')}
          </Text>
        )}
      </View>
      {shadeRows.length > 0 && (
        <View className="gap-1">
          <Text variant="caption">Shaded by</Text>
          {shadeRows.map(([label, hours]) => (
            <View key={label} className="flex-row gap-3">
              <Text variant="label" weight="regular" numberOfLines={1} className="flex-1">
                {label}
              </Text>
              <Text variant="label">{formatDuration(hours)}</Text>
            </View>
          ))}
        </View>
      )}
    </PanelSection>
  );
}
