import { listOptions } from '@basswood/core/records';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { IconButton } from '~/components/IconButton';
import { RaisedFrame } from '~/components/RaisedFrame';
import { useCanEdit, useDocument, useEditorState, useSession } from '~/features/editor/session/hooks';
import { useEditorLayout } from '~/features/editor/use-editor-layout';
import { useLayout } from '~/lib/use-layout';
import { openComparison, submitDuplicateOption } from './option-actions';
import { layOutPills } from './pill-layout';
import { PillSegment } from './PillSegment';

/** What the other controls in the same row of the top bar take, in layout points. */
const RESERVED_WIDTHS = { wide: 820, stacked: 124, landscape: 480 };
const MAX_WIDTH = 520;

function usePillsWidth(): number {
  const { isWide, isStacked } = useEditorLayout();
  const phoneWidth = isStacked ? RESERVED_WIDTHS.stacked : RESERVED_WIDTHS.landscape;
  return Math.min(MAX_WIDTH, useLayout().width - (isWide ? RESERVED_WIDTHS.wide : phoneWidth));
}

export function OptionPills(): ReactElement | null {
  const session = useSession();
  const { isWide, isStacked } = useEditorLayout();
  const pillsWidth = usePillsWidth();
  const canEdit = useCanEdit();
  const options = useDocument(listOptions);
  const optionId = useEditorState((state) => state.optionId);
  // These two panels list the options themselves, and a phone needs the row for the model.
  const hasOptionList = useEditorState((state) => state.panel === 'program' || state.panel === 'options');
  if (isStacked && hasOptionList) return null;

  const pills = layOutPills(options, optionId, pillsWidth);
  const hiddenCount = options.length - pills.length;
  const openPanel = (): void => session.store.setState({ panel: 'options' });
  const CompareButton = isWide ? Button : IconButton;

  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2.5">
      <RaisedFrame
        role="group"
        aria-label="Options"
        className={clsx(
          'h-touch shrink flex-row rounded-full pl-[3px]',
          !canEdit && 'pr-[3px]',
          isStacked && options.length > 1 && 'grow',
        )}
      >
        {pills.map(({ id, name, label }) => (
          <PillSegment
            key={id}
            label={label}
            accessibilityLabel={name}
            isSelected={id === optionId}
            onPress={id === optionId ? openPanel : () => session.switchOption(id)}
            className={clsx('shrink grow', !isStacked && 'max-w-44')}
          />
        ))}
        {hiddenCount > 0 && (
          <PillSegment
            label={`${hiddenCount} more`}
            accessibilityLabel={`${hiddenCount} more: show all options`}
            onPress={openPanel}
          />
        )}
        {canEdit && (
          <IconButton
            icon="plus"
            label="Duplicate as option"
            variant="flat"
            onPress={() => submitDuplicateOption(session, optionId)}
            className="-m-0.5 web:bg-clip-content web:p-[5px]"
          />
        )}
      </RaisedFrame>
      <CompareButton icon="compare" label="Compare" onPress={() => openComparison(session)} />
    </View>
  );
}
