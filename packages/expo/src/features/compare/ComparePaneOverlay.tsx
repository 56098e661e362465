import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { IconButton } from '~/components/IconButton';
import { useEditorState, useSession } from '~/features/editor/session/hooks';
import { useEditorLayout } from '~/features/editor/use-editor-layout';
import { usePane } from '~/features/editor/viewport/use-pane';
import { OptionPicker } from '~/features/options/OptionPicker';
import { ChangeCallouts } from './ChangeCallouts';
import { closeComparison, setPaneOption, updateComparison } from './compare-actions';

/** From the divider between the panes of a phone to their controls. */
const DIVIDER_MARGIN = 10;
/** Keeps a turned phone's controls clear of the view rail. */
const RAIL_CLEARANCE = 56;

const PANE_NAMES = { before: 'First', after: 'Second' };

/** A phone shows both panes, or one at full size with a flip to the other. */
function PaneSizeControls({ role }: { role: 'before' | 'after' }): ReactElement {
  const session = useSession();
  const isMaximized = useEditorState((state) => Boolean(state.comparison?.maximizedPane));
  if (!isMaximized) {
    const label = `Show ${PANE_NAMES[role].toLowerCase()} option at full size`;
    return (
      <IconButton
        icon="arrow-expand"
        label={label}
        onPress={() => updateComparison(session, { maximizedPane: role })}
      />
    );
  }
  const otherRole = role === 'before' ? 'after' : 'before';
  return (
    <>
      <Button
        icon="swap-horizontal"
        label="Flip"
        variant="primary"
        onPress={() => updateComparison(session, { maximizedPane: otherRole })}
      />
      <IconButton
        icon="arrow-collapse"
        label="Show both options"
        onPress={() => updateComparison(session, { maximizedPane: null })}
      />
    </>
  );
}

export function ComparePaneOverlay(): ReactElement | null {
  const session = useSession();
  const { role, optionId } = usePane();
  const { isWide, isStacked, margins, contentTop } = useEditorLayout();
  const mode = useEditorState((state) => state.comparison?.mode);
  const isSplit = useEditorState((state) => !state.comparison?.maximizedPane);
  const hasPanel = useEditorState((state) => state.panel !== null);
  if (role === 'single') return null;

  const isAfter = role === 'after';
  const hasSideDivider = isSplit && !isWide && !isStacked;
  const outerMargin = margins.right + (hasSideDivider && !hasPanel ? RAIL_CLEARANCE : 0);
  const position = {
    top: isSplit && isStacked ? DIVIDER_MARGIN : contentTop,
    left: hasSideDivider && isAfter ? DIVIDER_MARGIN : margins.left,
    right: hasSideDivider && !isAfter ? DIVIDER_MARGIN : outerMargin,
  };

  return (
    <>
      {isAfter && mode === 'changes' && <ChangeCallouts controlsTop={position.top} />}
      <View pointerEvents="box-none" className="absolute flex-row items-center gap-2.5" style={position}>
        <OptionPicker
          label={`${PANE_NAMES[role]} option`}
          optionId={optionId}
          onChange={(id) => setPaneOption(session, role, id)}
          className={clsx('shrink', isWide ? 'max-w-72' : 'max-w-52', (!isStacked || !isSplit) && 'mr-auto')}
        />
        {(!isWide || !isSplit) && <PaneSizeControls role={role} />}
        {isWide && (isAfter || !isSplit) && (
          <Button icon="close" label="Close compare" onPress={() => closeComparison(session)} />
        )}
      </View>
    </>
  );
}
