import { getOrigin, toDegrees, toRadians, type Vec3 } from '@basswood/core/math';
import type { Result } from '@basswood/core/records';
import { AXIS_NAMES, getHeading } from '@basswood/core/shapes';
import { formatAngle, readAngle } from '@basswood/core/tools';
import type { ReactElement } from 'react';
import { ValueField } from '~/components/ValueField';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useSession } from '~/features/editor/session/hooks';
import { FieldRow } from '~/features/inspector/FieldRow';
import { LengthRow } from '~/features/inspector/GeometrySection';
import type { PlacedReference } from '~/three/references/placed-reference';
import { translateTransform, turnToHeading } from './placement';
import { rescaleReference, updatePlacement } from './reference-actions';
import { ScaleField } from './ScaleField';

export function PlacementSection({ placed }: { placed: PlacedReference }): ReactElement {
  const session = useSession();
  const { reference, asset } = placed;
  const origin = getOrigin(reference.transform);

  function setCoordinate(axisIndex: number, coordinate: number): Result {
    const offset: Vec3 = [0, 0, 0];
    offset[axisIndex] = coordinate - origin[axisIndex];
    return updatePlacement(session, placed, { transform: translateTransform(reference.transform, offset) });
  }

  function setTurn(degrees: number): Result {
    return updatePlacement(session, placed, {
      transform: turnToHeading(asset.bounds, reference, toRadians(degrees)),
    });
  }

  const positionFields = AXIS_NAMES.map((axis, axisIndex) => ({
    label: `${axis.toUpperCase()} position`,
    value: origin[axisIndex],
    onCommit: (coordinate: number) => setCoordinate(axisIndex, coordinate),
  }));

  return (
    <PanelSection>
      <LengthRow title="Position" fields={positionFields} isDisabled={reference.locked} />
      <FieldRow label="Turn">
        <ValueField
          label="Turn"
          icon="rotate-right"
          text={formatAngle(toDegrees(getHeading(reference.transform)))}
          read={readAngle}
          isDisabled={reference.locked}
          onCommit={setTurn}
          className="w-1/2"
        />
      </FieldRow>
      <ScaleField
        reference={reference}
        isDisabled={reference.locked}
        onCommit={(scale) => rescaleReference(session, placed, scale)}
      />
    </PanelSection>
  );
}
