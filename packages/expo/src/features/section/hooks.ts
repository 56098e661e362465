import type { Bounds } from '@basswood/core/math';
import { useStore } from 'zustand';
import { useEditorState, useSession, useUnits } from '~/features/editor/session/hooks';
import { playHapticTick } from '~/lib/haptics';
import { getMeasurementStore, type OptionMeasurements } from './measurements';
import { snapPlaneOffset } from './offset-snapping';
import { movePlane } from './section-actions';
import { getSectionStore, selectSetting, type SectionState } from './section-store';

export function useSectionState<Value>(selector: (state: SectionState) => Value): Value {
  return useStore(getSectionStore(useSession()), selector);
}

export function useModelBounds(): Bounds {
  return useStore(getMeasurementStore(useSession()), ({ bounds }) => bounds);
}

/** Undefined while nothing is cut. */
export function useMeasurements(optionId: string): OptionMeasurements | undefined {
  const isCut = useEditorState((state) => state.clipPlane !== null);
  return useStore(getMeasurementStore(useSession()), ({ byOptionId }) =>
    isCut ? byOptionId.get(optionId) : undefined,
  );
}

/** Returns one step of a drag, which snaps a Z plane to a floor or a plan height within `snapRadius` metres. */
export function usePlaneDrag(): (offset: number, snapRadius: number) => void {
  const session = useSession();
  const units = useUnits();
  return (offset, snapRadius) => {
    const setting = selectSetting(getSectionStore(session).getState());
    const measurements = [...getMeasurementStore(session).getState().byOptionId.values()];
    const targets =
      setting.axis === 'z'
        ? measurements.flatMap(({ levels, planHeights }) => [...levels, ...planHeights])
        : [];
    const snappedOffset = snapPlaneOffset(offset, targets, snapRadius, units);
    if (snappedOffset === setting.offset) return;
    if (targets.includes(snappedOffset)) playHapticTick();
    movePlane(session, snappedOffset);
  };
}
