import { SIZES } from '@basswood/config/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { IconButton } from '~/components/IconButton';
import { Pill } from '~/components/Pill';
import { RaisedFrame } from '~/components/RaisedFrame';
import { Text } from '~/components/Text';
import { getDrawerStore } from '~/features/components/drawer-store';
import { useCanEdit, useEditorState, useSession } from '~/features/editor/session/hooks';
import { useLayout } from '~/lib/use-layout';
import { getValueEntryStore } from './dimensions/value-entry-store';
import { DockButton } from './dock/DockButton';
import { PrecisionMenu } from './dock/PrecisionMenu';
import { SelectionBar } from './dock/SelectionBar';
import { SnapSwitch } from './dock/SnapSwitch';
import { ToolActions } from './dock/ToolActions';
import { ToolButtons } from './dock/ToolButtons';
import { ToolOptions } from './dock/ToolOptions';
import { useHint } from './dock/use-hint';
import { useToolFeedback, useToolSettings } from './hooks';
import { TOOLS } from './tool-catalog';

/** In layout points. The two columns include the gap beside them. */
const WIDE_DOCK_WIDTH = 708;
const PANEL_COLUMN_WIDTH = SIZES.panelWidth + SIZES.gutter + 10;
const COMPASS_COLUMN_WIDTH = 82;

function ComponentsButton(): ReactElement {
  const drawerStore = getDrawerStore(useSession());
  const isPlacing = useEditorState((state) => state.tool === 'component');
  const canEdit = useCanEdit();
  const Trigger = useLayout().isWide ? DockButton : IconButton;
  const { label, icon } = TOOLS.component;
  return (
    <Trigger
      label={label}
      icon={icon}
      isActive={isPlacing}
      isDisabled={!canEdit}
      onPress={() => drawerStore.setState({ isOpen: true })}
    />
  );
}

function HintPill(): ReactElement {
  return (
    <View pointerEvents="none" aria-live="polite" className="shrink">
      <Pill label={useHint()} fill="card" className="px-3.5 py-1.5" />
    </View>
  );
}

function WideDock(): ReactElement {
  const hasTool = useEditorState((state) => state.tool !== null);
  const { width } = useLayout();
  // The dock keeps clear of the panel's column even while no panel is open, so that a selection never moves it.
  const overlap = WIDE_DOCK_WIDTH / 2 - (width / 2 - PANEL_COLUMN_WIDTH);
  const maxShift = (width - WIDE_DOCK_WIDTH) / 2 - COMPASS_COLUMN_WIDTH;
  return (
    <View
      pointerEvents="box-none"
      className="gap-2.5"
      style={{ width: WIDE_DOCK_WIDTH, right: overlap <= maxShift ? Math.max(0, overlap) : 0 }}
    >
      <ToolOptions />
      <View pointerEvents="box-none" className="h-touch flex-row items-center gap-2">
        <View pointerEvents="box-none" className="min-w-24 flex-1 flex-row gap-2">
          <PrecisionMenu />
          {hasTool && <SnapSwitch />}
        </View>
        <HintPill />
        <View pointerEvents="box-none" className="flex-1 flex-row justify-end gap-2 web:min-w-fit">
          <ToolActions />
        </View>
      </View>
      <RaisedFrame
        role="toolbar"
        aria-label="Tools"
        className="flex-row items-center gap-0.5 self-center rounded-3xl p-1.5"
      >
        <ToolButtons />
        <View className="mx-1.5 h-10 w-px bg-hairline" />
        <ComponentsButton />
      </RaisedFrame>
    </View>
  );
}

function PhoneHint(): ReactElement {
  const toolId = useEditorState((state) => state.tool);
  const hint = useHint();
  return (
    <Text variant="label" tone="muted" aria-live="polite" numberOfLines={2} className="px-1 text-center">
      {toolId && (
        <Text variant="label" weight="heavy">
          {TOOLS[toolId].label}
        </Text>
      )}
      {toolId ? ` · ${hint}` : hint}
    </Text>
  );
}

/** One row of a fixed height, so that nothing moves under the finger when a gesture starts. */
function PhoneActionRow(): ReactElement {
  const [{ isSnapEnabled }] = useToolSettings();
  const isBusy = useToolFeedback((feedback) => feedback.isBusy);
  // Turn and Done would otherwise leave no room for the selection's name.
  const isPlacing = useEditorState((state) => state.tool === 'component');
  return (
    <View pointerEvents="box-none" className="h-touch flex-row justify-end gap-2 pr-0.5">
      {!isBusy && <SelectionBar />}
      <ToolActions />
      {(isBusy || !isSnapEnabled) && <SnapSwitch />}
      {!isBusy && !isPlacing && <PrecisionMenu />}
      {!isBusy && <ComponentsButton />}
    </View>
  );
}

function UprightDock(): ReactElement {
  return (
    <View pointerEvents="box-none" className="gap-2.5">
      <ToolOptions />
      <PhoneActionRow />
      <RaisedFrame className="gap-1 rounded-3xl px-1 pb-1.5 pt-2">
        <PhoneHint />
        <View role="toolbar" aria-label="Tools" className="flex-row">
          <ToolButtons />
        </View>
      </RaisedFrame>
    </View>
  );
}

/** A turned phone has little height, so everything lies in two low rows. */
function TurnedDock(): ReactElement {
  return (
    <View pointerEvents="box-none" className="gap-1.5">
      <View pointerEvents="box-none" className="flex-row items-end justify-between gap-2">
        <View pointerEvents="none" className="shrink rounded-card border border-hairline bg-card px-2 py-1">
          <PhoneHint />
        </View>
        <ToolOptions />
      </View>
      <View pointerEvents="box-none" className="flex-row items-center gap-2.5">
        <RaisedFrame role="toolbar" aria-label="Tools" className="w-[364px] flex-row rounded-[20px] p-0.5">
          <ToolButtons />
        </RaisedFrame>
        <View pointerEvents="box-none" className="flex-1">
          <PhoneActionRow />
        </View>
      </View>
    </View>
  );
}

export function ToolDock(): ReactElement {
  const { isWide, isLandscape } = useLayout();
  const isTypingDimension = useStore(getValueEntryStore(useSession()), (entry) => entry !== null);
  const phoneDock = isLandscape ? <TurnedDock /> : <UprightDock />;
  return (
    <KeyboardStickyView pointerEvents="box-none" enabled={!isTypingDimension}>
      {isWide ? <WideDock /> : phoneDock}
    </KeyboardStickyView>
  );
}
