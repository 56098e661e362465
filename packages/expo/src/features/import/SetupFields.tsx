import { METRES_PER_UNIT } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { SegmentedControl } from '~/components/SegmentedControl';
import { Text } from '~/components/Text';
import { Toggle } from '~/components/Toggle';
import { useUnits } from '~/features/editor/session/hooks';
import { FieldRow } from '~/features/inspector/FieldRow';
import type { PlacedReference } from '~/three/references/placed-reference';
import { getBoundsSize, type ImportSetup } from './placement';
import { formatSize } from './reference-text';
import { ScaleField } from './ScaleField';

const UNIT_OPTIONS = Object.entries<number>(METRES_PER_UNIT).map(([label, value]) => ({ label, value }));
const UP_AXIS_OPTIONS = [
  { value: 'y', label: 'Y' },
  { value: 'z', label: 'Z' },
] as const;
const IMAGE_PLACEMENT_OPTIONS = [
  { value: 'z', label: 'On the ground' },
  { value: 'y', label: 'As a wall' },
] as const;

interface SetupFieldsProps {
  placed: PlacedReference;
  setup: ImportSetup;
  isDisabled: boolean;
  onChange(fields: Partial<ImportSetup>): void;
}

function SizeRow({ lengths }: { lengths: readonly number[] }): ReactElement {
  return (
    <FieldRow label="Size">
      <Text weight="heavy" className="max-w-[85%] text-right">
        {formatSize(lengths, useUnits())}
      </Text>
    </FieldRow>
  );
}

export function ModelSetupFields({ placed, setup, isDisabled, onChange }: SetupFieldsProps): ReactElement {
  return (
    <>
      <SizeRow lengths={getBoundsSize(placed.bounds)} />
      <SegmentedControl
        label="Unit of the file"
        options={UNIT_OPTIONS}
        value={setup.scale}
        isDisabled={isDisabled}
        onChange={(scale) => onChange({ scale })}
      />
      <ScaleField
        reference={placed.reference}
        isDisabled={isDisabled}
        onCommit={(scale) => onChange({ scale })}
      />
      <FieldRow label="Up axis">
        <SegmentedControl
          label="Up axis"
          options={UP_AXIS_OPTIONS}
          value={setup.upAxis}
          isDisabled={isDisabled}
          onChange={(upAxis) => onChange({ upAxis })}
          className="w-1/2"
        />
      </FieldRow>
      <Toggle
        label="Move to the origin"
        value={setup.isMovedToOrigin}
        isDisabled={isDisabled}
        onChange={(isMovedToOrigin) => onChange({ isMovedToOrigin })}
      />
    </>
  );
}

export function ImageSetupFields({ placed, setup, isDisabled, onChange }: SetupFieldsProps): ReactElement {
  return (
    <>
      <SizeRow lengths={[setup.scale, setup.scale * placed.asset.bounds.max[1]]} />
      <SegmentedControl
        label="Placement"
        options={IMAGE_PLACEMENT_OPTIONS}
        value={setup.upAxis}
        isDisabled={isDisabled}
        onChange={(upAxis) => onChange({ upAxis })}
      />
      <ScaleField
        reference={placed.reference}
        isDisabled={isDisabled}
        onCommit={(scale) => onChange({ scale })}
      />
      <Text variant="caption">
        If you do not know the width, add the image and then scale it by two points.
      </Text>
    </>
  );
}
