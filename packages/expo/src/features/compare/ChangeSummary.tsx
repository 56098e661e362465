import { measureHeight } from '@basswood/core/program';
import { convertArea, formatNumber, formatSignedNumber, METRES_PER_UNIT } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/Text';
import { useSolidValue, useUnits } from '~/features/editor/session/hooks';
import { FigureLine } from '~/features/program/FigureLine';
import { ChangeSwatch } from './ChangeSwatch';
import { chooseDecimals, formatDifference, formatVolumeDifference, PENDING_TEXT } from './figure-text';
import { useComparedOption, useComparisonState } from './hooks';

export function AreaHeadline(): ReactElement {
  const units = useUnits();
  const before = useComparedOption('before');
  const after = useComparedOption('after');
  const difference = after.program.total - before.program.total;
  const differenceText = formatDifference(convertArea(difference, units));
  return (
    <View accessible role="status">
      <Text variant="caption" weight="bold" numberOfLines={1}>
        Gross floor area, {after.shortName} against {before.shortName}
      </Text>
      <View className="flex-row flex-wrap items-baseline">
        <Text variant="title" className="pr-2">{`${differenceText} ${units}²`}</Text>
        {before.program.total > 0 && differenceText !== '0' && (
          <Text
            tone="muted"
            weight="bold"
          >{`${formatSignedNumber((100 * difference) / before.program.total, 1)}%`}</Text>
        )}
      </View>
    </View>
  );
}

function useSolidChangeTexts(): Record<'added' | 'removed' | 'net', string> {
  const units = useUnits();
  const change = useComparisonState((state) => state.change);
  if (!change) return { added: PENDING_TEXT, removed: PENDING_TEXT, net: PENDING_TEXT };
  return {
    added: formatVolumeDifference(change.addedVolume, units),
    removed: formatVolumeDifference(-change.removedVolume, units),
    net: formatVolumeDifference(change.addedVolume - change.removedVolume, units),
  };
}

function HeightLine(): ReactElement {
  const units = useUnits();
  const before = useSolidValue(useComparedOption('before').optionId, measureHeight) / METRES_PER_UNIT[units];
  const after = useSolidValue(useComparedOption('after').optionId, measureHeight) / METRES_PER_UNIT[units];
  const heightTexts = new Set([before, after].map((height) => formatNumber(height, chooseDecimals(height))));
  return (
    <FigureLine
      label="Height"
      detail={`${[...heightTexts].join(' to ')} ${units}`}
      value={`${formatDifference(after - before)} ${units}`}
    />
  );
}

export function SolidChangeLines(): ReactElement {
  const texts = useSolidChangeTexts();
  return (
    <View>
      <Text variant="caption" weight="bold" className="pb-1.5">
        What changed
      </Text>
      <FigureLine label="Added solid" value={texts.added} leading={<ChangeSwatch kind="added" />} />
      <FigureLine label="Removed solid" value={texts.removed} leading={<ChangeSwatch kind="removed" />} />
      <FigureLine label="Net volume" value={texts.net} />
      <HeightLine />
    </View>
  );
}

/** The added and removed solid in the width that a phone has beside the headline. */
export function SolidChangeBadges(): ReactElement {
  const texts = useSolidChangeTexts();
  const badges = [
    { kind: 'added', label: 'Added solid' },
    { kind: 'removed', label: 'Removed solid' },
  ] as const;
  return (
    <View className="gap-1">
      {badges.map(({ kind, label }) => (
        <View
          key={kind}
          accessible
          role="group"
          aria-label={`${label}, ${texts[kind]}`}
          className="flex-row items-center justify-between gap-1.5"
        >
          <ChangeSwatch kind={kind} />
          <Text variant="label" weight="heavy">
            {texts[kind]}
          </Text>
        </View>
      ))}
    </View>
  );
}
