import type { PlacedVolume } from '@basswood/core/kernel';
import { getOrigin, toDegrees, type Vec3 } from '@basswood/core/math';
import { hasOpening, type Result } from '@basswood/core/records';
import { AXIS_NAMES, getHeading } from '@basswood/core/shapes';
import { formatAngle, getSizeLabel, listResizableAxes, readAngle } from '@basswood/core/tools';
import { formatLengthValue } from '@basswood/core/units';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { ErrorText } from '~/components/ErrorText';
import { LengthField } from '~/components/LengthField';
import { Text } from '~/components/Text';
import { ValueField } from '~/components/ValueField';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useUnits } from '~/features/editor/session/hooks';
import { useToolController } from '~/features/tools/hooks';
import { FieldRow } from './FieldRow';

/** The most characters that a field shows when three share a row. */
const MAX_NARROW_TEXT_LENGTH = 5;

interface LengthRowProps {
  title: string;
  fields: { label: string; value: number; onCommit(length: number): Result }[];
  isDisabled: boolean;
}

/** A refusal is too long for a third of the row, so it is shown under all of its fields. */
export function LengthRow({ title, fields, isDisabled }: LengthRowProps): ReactElement {
  const units = useUnits();
  const [refusal, setRefusal] = useState<{ reason: string; valuesKey: string } | null>(null);
  const valuesKey = fields.map(({ value }) => value).join();
  const needsWideFields =
    units === 'ft' ||
    fields.some(({ value }) => formatLengthValue(value, units).length > MAX_NARROW_TEXT_LENGTH);
  return (
    <View className="gap-2">
      <Text variant="label" role="heading" aria-level={3}>
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {fields.map(({ label, value, onCommit }) => (
          <LengthField
            key={label}
            label={label}
            prefix={label[0]}
            value={value}
            units={units}
            isDisabled={isDisabled}
            onCommit={(length) => {
              const result = onCommit(length);
              setRefusal(result.ok ? null : { reason: result.reason, valuesKey });
            }}
            className={needsWideFields ? 'min-w-[130px] flex-1' : 'flex-1'}
          />
        ))}
      </View>
      <ErrorText message={refusal?.valuesKey === valuesKey ? refusal.reason : undefined} />
    </View>
  );
}

export function GeometrySection({
  placed,
  isDisabled,
}: {
  placed: PlacedVolume;
  isDisabled: boolean;
}): ReactElement {
  const { commands } = useToolController();
  const { volume, world } = placed;
  const origin = getOrigin(world);
  const sizeFields = listResizableAxes(volume).map((axis) => ({
    label: getSizeLabel(placed, axis),
    value: volume.dims[axis],
    onCommit: (size: number) => commands.setSize(volume.id, axis, size),
  }));
  const positionFields = AXIS_NAMES.map((axis, axisIndex) => ({
    label: `${axis.toUpperCase()} position`,
    value: origin[axisIndex],
    onCommit: (coordinate: number) =>
      commands.setPosition(
        volume.id,
        origin.map((value, index) => (index === axisIndex ? coordinate : value)) as Vec3,
      ),
  }));

  return (
    <PanelSection>
      <LengthRow title="Size" fields={sizeFields} isDisabled={isDisabled} />
      <LengthRow title="Position" fields={positionFields} isDisabled={isDisabled} />
      {hasOpening(volume) && volume.gluedTo.length > 0 ? (
        volume.componentType === 'door' && (
          <FieldRow label="Swing">
            <Button
              label="Flip"
              icon="swap-vertical"
              size="compact"
              isDisabled={isDisabled}
              onPress={() => commands.flipVolume(volume.id)}
            />
          </FieldRow>
        )
      ) : (
        <FieldRow label="Turn">
          <ValueField
            label="Turn"
            icon="rotate-right"
            text={formatAngle(toDegrees(getHeading(world)))}
            read={readAngle}
            isDisabled={isDisabled}
            onCommit={(degrees) => commands.setTurn(volume.id, degrees)}
            className="w-[31.5%]"
          />
        </FieldRow>
      )}
    </PanelSection>
  );
}
