import { measureDistance, type Vec3 } from '@basswood/core/math';
import type { Result } from '@basswood/core/records';
import { formatLengthValue } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '~/components/Chip';
import { LengthField } from '~/components/LengthField';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useSession, useTapHandler, useUnits } from '~/features/editor/session/hooks';
import { FieldRow } from '~/features/inspector/FieldRow';
import type { PlacedReference } from '~/three/references/placed-reference';
import { useReferenceState } from './hooks';
import { addScalePoint, getTapHint, moveToSurface } from './image-taps';
import { validateRealDistance } from './placement';
import { rescaleReference, showGroundImageInPlan } from './reference-actions';
import { getReferenceStore, type TapMode } from './reference-store';

function DistanceField({
  placed,
  points,
}: {
  placed: PlacedReference;
  points: readonly Vec3[];
}): ReactElement {
  const session = useSession();
  const units = useUnits();
  const currentDistance = measureDistance(points[0], points[1]);

  function applyDistance(distance: number): Result {
    const validation = validateRealDistance(distance, units);
    if (!validation.ok) return validation;
    return rescaleReference(session, placed, (placed.reference.scale * distance) / currentDistance);
  }

  return (
    <FieldRow label="Real distance">
      <LengthField
        label="Real distance"
        value={null}
        units={units}
        placeholder={formatLengthValue(currentDistance, units)}
        onCommit={applyDistance}
        autoFocus
        className="w-1/2"
      />
    </FieldRow>
  );
}

/** Scales an image by two tapped points, or moves it onto a tapped surface. */
export function ImageTapSection({ placed }: { placed: PlacedReference }): ReactElement {
  const session = useSession();
  const tapMode = useReferenceState((state) => state.tapMode);
  useTapHandler(
    tapMode && {
      hint: getTapHint(tapMode),
      onTap: (pick) =>
        tapMode.kind === 'scale'
          ? addScalePoint(session, placed, tapMode.points, pick.ray)
          : moveToSurface(session, placed, pick),
    },
  );

  function toggleTapMode(mode: TapMode): void {
    getReferenceStore(session).setState({ tapMode: tapMode?.kind === mode.kind ? null : mode });
  }

  function toggleScaling(): void {
    if (tapMode?.kind !== 'scale') showGroundImageInPlan(session, placed);
    toggleTapMode({ kind: 'scale', points: [] });
  }

  return (
    <PanelSection>
      <View className="flex-row flex-wrap gap-2">
        <Chip label="Scale by two points" isSelected={tapMode?.kind === 'scale'} onPress={toggleScaling} />
        <Chip
          label="Put on a wall"
          isSelected={tapMode?.kind === 'surface'}
          onPress={() => toggleTapMode({ kind: 'surface' })}
        />
      </View>
      {tapMode && <Text variant="caption">{getTapHint(tapMode)}</Text>}
      {tapMode?.kind === 'scale' && tapMode.points.length === 2 && (
        <DistanceField placed={placed} points={tapMode.points} />
      )}
    </PanelSection>
  );
}
