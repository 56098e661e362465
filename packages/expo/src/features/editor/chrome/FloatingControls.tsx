import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MapCredit } from '~/features/map/MapCredit';
import { ToolDock } from '~/features/tools/ToolDock';
import { useEditorState } from '../session/hooks';
import { useEditorLayout } from '../use-editor-layout';
import { WalkStick } from '../walk/WalkStick';
import { Compass } from './Compass';
import { ViewRail } from './ViewRail';

function WideControls({ hasDock, isWalking }: { hasDock: boolean; isWalking: boolean }): ReactElement {
  return (
    <>
      <View pointerEvents="box-none" className="absolute inset-y-0 left-0 justify-center pb-16">
        <ViewRail />
      </View>
      <View pointerEvents="box-none" className="absolute bottom-0 left-0 gap-3">
        {isWalking && <WalkStick />}
        <Compass />
      </View>
      <View pointerEvents="box-none" className="absolute bottom-0 right-0">
        <MapCredit />
      </View>
      {hasDock && (
        <View pointerEvents="box-none" className="absolute inset-x-0 bottom-0 items-center">
          <ToolDock />
        </View>
      )}
    </>
  );
}

function PhoneControls({ hasDock, isWalking }: { hasDock: boolean; isWalking: boolean }): ReactElement {
  const { isStacked } = useEditorLayout();
  return (
    <>
      <View pointerEvents="box-none" className={clsx('absolute right-0', hasDock ? 'top-0' : 'bottom-0')}>
        <ViewRail />
      </View>
      {hasDock && (
        <View className="absolute left-0 top-0">
          <Compass />
        </View>
      )}
      <View pointerEvents="box-none" className="absolute inset-x-0 bottom-0 items-start gap-2">
        {isWalking && <WalkStick />}
        <MapCredit />
        {hasDock && (
          <View
            pointerEvents="box-none"
            className={clsx('w-full self-center', isStacked ? 'max-w-form' : 'pr-14')}
          >
            <ToolDock />
          </View>
        )}
      </View>
    </>
  );
}

/** Positions the controls that float over the model, below the top bar. */
export function FloatingControls(): ReactElement {
  const { isWide, isStacked, margins, contentTop, sheetHeight } = useEditorLayout();
  const hasDock = useEditorState((state) => state.comparison === null);
  const isWalking = useEditorState((state) => state.isWalking);
  const hasPanel = useEditorState((state) => state.panel !== null);

  // A phone's panel leaves room for the model and its credit only.
  if (hasPanel && !isWide) {
    const bottom = (isStacked && hasDock ? sheetHeight : 0) + 8;
    return (
      <View className="absolute" style={{ left: margins.left, bottom }}>
        <MapCredit />
      </View>
    );
  }

  const Controls = isWide ? WideControls : PhoneControls;
  return (
    <View pointerEvents="box-none" className="absolute" style={{ ...margins, top: contentTop }}>
      <Controls hasDock={hasDock} isWalking={isWalking} />
    </View>
  );
}
