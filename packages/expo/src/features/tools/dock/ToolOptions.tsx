import { STROKE_COLORS } from '@basswood/config/tokens';
import type { Result, ToolId } from '@basswood/core/records';
import { checkRange, SIZE_RANGE, STROKE_WIDTHS, type WallAlignment } from '@basswood/core/tools';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Chip } from '~/components/Chip';
import { ColorSwatches } from '~/components/ColorSwatches';
import type { IconName } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { LengthField } from '~/components/LengthField';
import { Menu } from '~/components/Menu';
import { SegmentedControl } from '~/components/SegmentedControl';
import { useEditorState, useUnits } from '~/features/editor/session/hooks';
import { useToolController, useToolSettings } from '../hooks';

const WALL_ALIGNMENTS: Record<WallAlignment, { label: string; detail: string; icon: IconName }> = {
  left: { label: 'Left', detail: 'Left of your line', icon: 'align-horizontal-right' },
  center: { label: 'Centre', detail: 'On your line', icon: 'align-horizontal-center' },
  right: { label: 'Right', detail: 'Right of your line', icon: 'align-horizontal-left' },
};

const SKETCH_MODES = [
  { value: 'freehand', label: 'Freehand' },
  { value: 'straight', label: 'Straight' },
  { value: 'erase', label: 'Erase' },
] as const;

const WIDTH_OPTIONS = Object.entries(STROKE_WIDTHS).map(([label, value]) => ({
  label,
  value: value as number,
}));

interface SettingFieldProps {
  name: 'slabThickness' | 'wallThickness' | 'wallHeight';
  label: string;
  prefix: string;
  className: string;
}

function SettingField({ name, label, prefix, className }: SettingFieldProps): ReactElement {
  const [settings, changeSettings] = useToolSettings();
  const units = useUnits();
  function commitLength(length: number): Result<number> {
    const result = checkRange({ label, kind: 'length', range: SIZE_RANGE }, length, units);
    if (result.ok) changeSettings({ [name]: length });
    return result;
  }
  return (
    <LengthField
      label={label}
      value={settings[name]}
      units={units}
      onCommit={commitLength}
      // Feet and inches need the room.
      prefix={units === 'ft' ? prefix[0] : prefix}
      className={className}
    />
  );
}

function SlabOptions(): ReactElement {
  return <SettingField name="slabThickness" label="Slab thickness" prefix="Thickness" className="w-40" />;
}

function WallOptions(): ReactElement {
  const [{ wallAlignment }, changeSettings] = useToolSettings();
  const items = (['left', 'center', 'right'] as const).map((value) => ({
    ...WALL_ALIGNMENTS[value],
    isSelected: value === wallAlignment,
    onSelect: () => changeSettings({ wallAlignment: value }),
  }));
  const { label, icon } = WALL_ALIGNMENTS[wallAlignment];
  return (
    <>
      <SettingField name="wallThickness" label="Wall thickness" prefix="Thickness" className="w-40 shrink" />
      <SettingField name="wallHeight" label="Wall height" prefix="Height" className="w-36 shrink" />
      <Menu
        label="Wall alignment"
        items={items}
        renderTrigger={(openMenu) => <Chip label={label} icon={icon} onPress={openMenu} />}
      />
    </>
  );
}

function MoveOptions(): ReactElement {
  const [{ isCopying, isMultiSelect }, changeSettings] = useToolSettings();
  const { commands } = useToolController();
  const hasSelection = useEditorState((state) => state.selection.length > 0);
  return (
    <>
      <Chip
        label="Move a copy"
        icon="content-copy"
        isSelected={isCopying}
        onPress={() => changeSettings({ isCopying: !isCopying })}
      />
      <Chip
        label="Select many"
        icon="checkbox-multiple-marked-outline"
        isSelected={isMultiSelect}
        onPress={() => changeSettings({ isMultiSelect: !isMultiSelect })}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete the selection"
        variant="flat"
        tone="danger"
        isDisabled={!hasSelection}
        onPress={commands.deleteSelection}
      />
    </>
  );
}

function SketchOptions(): ReactElement {
  const [{ sketchMode, strokeColor, strokeWidth }, changeSettings] = useToolSettings();
  const [isPenOpen, setIsPenOpen] = useState(false);
  return (
    <View className="gap-1">
      {isPenOpen && (
        <>
          <View className="items-center">
            <ColorSwatches
              label="Line colour"
              colors={STROKE_COLORS}
              value={strokeColor}
              onChange={(color) => changeSettings({ strokeColor: color })}
            />
          </View>
          <SegmentedControl
            label="Line width"
            options={WIDTH_OPTIONS}
            value={strokeWidth}
            onChange={(width) => changeSettings({ strokeWidth: width })}
          />
        </>
      )}
      <View className="flex-row gap-1">
        <SegmentedControl
          label="Sketch mode"
          options={SKETCH_MODES}
          value={sketchMode}
          onChange={(mode) => changeSettings({ sketchMode: mode })}
        />
        <Pressable
          role="button"
          aria-label="Colour and width"
          aria-expanded={isPenOpen}
          onPress={() => setIsPenOpen(!isPenOpen)}
          className="h-touch w-touch items-center justify-center rounded-full border border-hairline active:opacity-60 web:hover:border-ink"
        >
          <View
            className="w-6 -rotate-45 rounded-full"
            style={{ height: strokeWidth + 1, backgroundColor: strokeColor }}
          />
        </Pressable>
      </View>
    </View>
  );
}

const OPTIONS_BY_TOOL: Partial<Record<ToolId, ReactElement>> = {
  slab: <SlabOptions />,
  wall: <WallOptions />,
  move: <MoveOptions />,
  sketch: <SketchOptions />,
};

export function ToolOptions(): ReactElement | null {
  const toolId = useEditorState((state) => state.tool);
  const options = toolId && OPTIONS_BY_TOOL[toolId];
  if (!options) return null;
  return (
    <View
      role="group"
      aria-label="Tool options"
      className="max-w-full flex-row items-start gap-1 self-center rounded-card border border-hairline bg-card p-1"
    >
      {options}
    </View>
  );
}
