import { SIZES } from '@basswood/config/tokens';
import type { ScreenPoint, ViewProjection } from '@basswood/core/camera';
import { isFreeSnap } from '@basswood/core/snapping';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Pill } from '~/components/Pill';
import { useCanEdit, useEditorState, useSession } from '~/features/editor/session/hooks';
import { useEditorLayout } from '~/features/editor/use-editor-layout';
import { usePaneController } from '~/features/editor/viewport/use-pane';
import { useLayout } from '~/lib/use-layout';
import { useToolController, useToolFeedback } from '../hooks';
import { DimensionPill } from './DimensionPill';
import { clampPillBox, createPillBox, layoutPills, type ScreenArea } from './pill-layout';
import { describeSnap } from './snap-text';
import { getValueEntryStore } from './value-entry-store';
import { ValueEntryCard } from './ValueEntryCard';

/** All in layout points. */
const SLOT_WIDTH = 240;
const ENTRY_SIZE = { width: 240, height: 130 };
const RAIL_WIDTH = 56;
const DOCK_HEIGHT = 210;
const TURNED_DOCK_HEIGHT = 124;
/** On a phone the name must clear the finger. */
const SNAP_LABEL_RISE = { wide: 28, phone: 56 };

/** Returns the part of the screen that no floating control covers. */
function useFreeArea(): ScreenArea {
  const { width, height } = useLayout();
  const { isWide, isStacked, margins, contentTop, titleBottom, sheetHeight } = useEditorLayout();
  const hasPanel = useEditorState((state) => state.panel !== null);
  if (hasPanel && isStacked) return { left: 0, right: width, top: titleBottom, bottom: height - sheetHeight };
  const railWidth = isWide ? 0 : RAIL_WIDTH;
  return {
    left: margins.left + RAIL_WIDTH - railWidth,
    right: width - margins.right - (hasPanel ? SIZES.panelWidth : railWidth),
    top: contentTop,
    bottom: height - margins.bottom - (isWide || isStacked ? DOCK_HEIGHT : TURNED_DOCK_HEIGHT),
  };
}

function Centered({ point, children }: { point: ScreenPoint; children: ReactNode }): ReactElement {
  const transform = [{ translateX: Math.round(point.x) }, { translateY: Math.round(point.y) }];
  return (
    <View pointerEvents="box-none" style={[styles.slot, { transform }]}>
      {children}
    </View>
  );
}

/** Stays where it opened: at its pill, or on a phone or tablet at the top, above the keyboard. */
function EntrySlot({
  point,
  area,
  children,
}: {
  point: ScreenPoint | null;
  area: ScreenArea;
  children: ReactNode;
}): ReactElement {
  const { isWide, width } = useLayout();
  const opensAtPill = isWide && Platform.OS === 'web';
  const [box] = useState(() =>
    clampPillBox({ ...(opensAtPill && point ? point : { x: width / 2, y: 0 }), ...ENTRY_SIZE }, area),
  );
  return (
    <View
      className="absolute"
      style={{ left: box.x - box.width / 2, top: box.y - box.height / 2, width: box.width }}
    >
      {children}
    </View>
  );
}

function Labels({ view }: { view: ViewProjection }): ReactElement {
  const session = useSession();
  const canEdit = useCanEdit();
  const area = useFreeArea();
  const { isWide } = useLayout();
  const entry = useStore(getValueEntryStore(session));
  const feedback = useToolController().getFeedback();
  const { dimensions, handles, snap } = feedback;

  const snapText = describeSnap(session, feedback);
  const snapPoint = snap && snapText ? view.projectPoint(snap.point) : null;
  const snapBox =
    snapPoint &&
    clampPillBox(
      createPillBox(snapText, {
        x: snapPoint.x,
        y: snapPoint.y - SNAP_LABEL_RISE[isWide ? 'wide' : 'phone'],
      }),
      area,
    );
  const markPoints = [...handles, ...(snap ? [snap] : [])].map(({ point }) => point);
  const boxes = layoutPills(dimensions, markPoints, view.projectPoint, area, snapBox ? [snapBox] : []);
  const entryIndex = dimensions.findIndex(({ id }) => id === entry?.dimensionId);

  return (
    <>
      {snap && snapBox && (
        <Centered point={snapBox}>
          <View pointerEvents="none">
            <Pill label={snapText} fill={isFreeSnap(snap) ? 'card' : 'amber'} />
          </View>
        </Centered>
      )}
      {dimensions.map(({ id, label, text, isEditable }, index) => {
        const box = boxes[index];
        return (
          box && (
            <Centered key={id} point={box}>
              <DimensionPill id={id} label={label} text={text} isEditable={isEditable && canEdit} />
            </Centered>
          )
        );
      })}
      {entry && entryIndex >= 0 && (
        <EntrySlot key={`entry-${entry.dimensionId}`} point={boxes[entryIndex]} area={area}>
          <ValueEntryCard dimension={dimensions[entryIndex]} typedText={entry.typedText} />
        </EntrySlot>
      )}
    </>
  );
}

/** The dimension pills and the snap's name. Only this small tree re-renders with each frame, and only while it shows something. */
export function DimensionOverlay(): ReactElement | null {
  const pane = usePaneController();
  const hasLabels = useToolFeedback(({ dimensions, snap }) => dimensions.length > 0 || snap !== null);
  const view = useStore(pane.store, (state) => (hasLabels && pane.role === 'single' ? state.view : null));
  return view && <Labels view={view} />;
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    left: -SLOT_WIDTH / 2,
    top: -SIZES.touchTarget / 2,
    width: SLOT_WIDTH,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
