import { describeHiddenSide, formatSectionArea } from '@basswood/core/section';
import { formatNumber } from '@basswood/core/units';
import { clsx } from 'clsx';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Chip } from '~/components/Chip';
import { SegmentedControl } from '~/components/SegmentedControl';
import { Text } from '~/components/Text';
import { Toggle } from '~/components/Toggle';
import { Panel, PanelSection } from '~/features/editor/panel/Panel';
import { useDocument, useEditorState, useSession, useUnits } from '~/features/editor/session/hooks';
import { useLayout } from '~/lib/use-layout';
import { ExportDrawingButton } from './ExportDrawingButton';
import { useMeasurements, useSectionState } from './hooks';
import { OffsetControl } from './OffsetControl';
import { RoomTable } from './RoomTable';
import { setAxis, setStraightOn, updateSection } from './section-actions';
import { selectSetting } from './section-store';
import { useSectionTaps } from './use-section-taps';

/** On a narrower sheet, the two buttons fit side by side only without their icons. */
const MIN_WIDTH_FOR_ICONS = 375;
const AXIS_OPTIONS = (['x', 'y', 'z'] as const).map((value) => ({ value, label: value.toUpperCase() }));

function CutArea(): ReactNode {
  const units = useUnits();
  const isComparing = useEditorState((state) => state.comparison !== null);
  const measurements = useMeasurements(useEditorState((state) => state.optionId));
  if (!measurements || isComparing) return null;
  return <Text variant="caption">Cut area {formatSectionArea(measurements.cutArea, units)}</Text>;
}

// Memoized, because the panel re-renders on every step of a drag.
const RoomTables = memo(function RoomTables(): ReactNode {
  const optionId = useEditorState((state) => state.optionId);
  const comparison = useEditorState((state) => state.comparison);
  const { options } = useDocument((document) => document);
  if (!comparison) return <RoomTable optionId={optionId} heading="Room" />;
  return [comparison.beforeOptionId, comparison.afterOptionId].map((id, index) => (
    <RoomTable key={index} optionId={id} heading={options.get(id)?.name ?? 'Room'} />
  ));
});

export function SectionPanel(): ReactElement {
  const session = useSession();
  const { units, northAngle } = useDocument((document) => document.scene);
  const { isWide, isLandscape, width } = useLayout();
  const setting = useSectionState(selectSetting);
  const isStraightOn = useSectionState((state) => state.isStraightOn);
  const [isAligning, setIsAligning] = useState(false);
  const { axis, turn, flipped, enabled } = setting;
  useSectionTaps(isAligning && axis !== 'z', () => setIsAligning(false));

  const buttonProps = isWide ? {} : ({ size: 'compact', className: 'flex-1' } as const);
  const hasIcons = isWide || (!isLandscape && width >= MIN_WIDTH_FOR_ICONS);
  const viewIcon = isStraightOn ? 'cube-outline' : 'eye-outline';
  const footer = (
    <View className={clsx('gap-3', !isWide && 'flex-row')}>
      <Button
        label={isStraightOn ? 'Back to 3D' : 'Look straight on'}
        icon={hasIcons ? viewIcon : undefined}
        onPress={() => setStraightOn(session, !isStraightOn)}
        {...buttonProps}
      />
      <ExportDrawingButton
        icon={hasIcons ? 'tray-arrow-down' : undefined}
        isDisabled={!enabled}
        {...buttonProps}
      />
    </View>
  );

  return (
    <Panel
      title="Section"
      subtitle={enabled ? describeHiddenSide(setting, units, northAngle) : 'The whole model is shown'}
      icon="flip-vertical"
      footer={footer}
    >
      <PanelSection title={isWide ? 'Axis' : undefined}>
        <SegmentedControl
          label="Axis"
          options={AXIS_OPTIONS}
          value={axis}
          onChange={(value) => value !== axis && setAxis(session, value, turn)}
        />
        <View>
          <View className="flex-row items-baseline justify-between pb-1">
            <Text variant="label">Offset</Text>
            <CutArea />
          </View>
          <OffsetControl />
        </View>
        {axis !== 'z' && (
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Chip
              label={isAligning ? 'Tap a wall…' : 'Align to a wall'}
              icon="angle-acute"
              isSelected={isAligning}
              onPress={() => setIsAligning(!isAligning)}
            />
            {turn !== 0 && (
              <Button
                variant="link"
                label={`Reset ${formatNumber(turn, 1)}° turn`}
                onPress={() => setAxis(session, axis, 0)}
              />
            )}
          </View>
        )}
      </PanelSection>
      <PanelSection>
        <View className="-my-2">
          <Toggle
            label="Flip"
            icon="swap-vertical"
            value={flipped}
            onChange={(value) => updateSection(session, { flipped: value })}
          />
          <Toggle
            label="Cut the model"
            icon="content-cut"
            value={enabled}
            onChange={(value) => updateSection(session, { enabled: value })}
          />
        </View>
      </PanelSection>
      {axis === 'z' && <RoomTables />}
    </Panel>
  );
}
