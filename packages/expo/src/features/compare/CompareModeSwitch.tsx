import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '~/components/IconButton';
import { RaisedFrame } from '~/components/RaisedFrame';
import { useEditorState, useSession } from '~/features/editor/session/hooks';
import { useEditorLayout } from '~/features/editor/use-editor-layout';
import { PillSegment } from '~/features/options/PillSegment';
import type { Comparison } from '~/store/editor-store';
import { closeComparison, updateComparison } from './compare-actions';

const MODES: { mode: Comparison['mode']; label: string }[] = [
  { mode: 'model', label: 'Model' },
  { mode: 'changes', label: 'Changes' },
  { mode: 'sunHours', label: 'Sun hours' },
];

export function CompareModeSwitch(): ReactElement {
  const session = useSession();
  const { isWide, isStacked } = useEditorLayout();
  const currentMode = useEditorState((state) => state.comparison?.mode);
  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2.5">
      <RaisedFrame
        role="group"
        aria-label="Compare mode"
        className={clsx(
          'h-touch shrink flex-row rounded-full px-[3px]',
          isStacked && 'grow',
          isWide && 'w-[330px]',
        )}
      >
        {MODES.map(({ mode, label }) => (
          <PillSegment
            key={mode}
            label={label}
            isSelected={mode === currentMode}
            onPress={() => updateComparison(session, { mode })}
            className="shrink grow"
          />
        ))}
      </RaisedFrame>
      {!isWide && <IconButton icon="close" label="Close compare" onPress={() => closeComparison(session)} />}
    </View>
  );
}
