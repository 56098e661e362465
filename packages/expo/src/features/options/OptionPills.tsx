import { clampValue } from '@basswood/core/math';
import { abbreviateOptionName } from '@basswood/core/options';
import { listOptions, type Option } from '@basswood/core/records';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { IconButton } from '~/components/IconButton';
import { RaisedFrame } from '~/components/RaisedFrame';
import { useCanEdit, useDocument, useEditorState, useSession } from '~/features/editor/session/hooks';
import { useEditorLayout } from '~/features/editor/use-editor-layout';
import { openComparison, submitDuplicateOption } from './option-actions';
import { PillSegment } from './PillSegment';

const MAX_PILL_COUNT = 3;

/** Returns the current option and its neighbors. */
function listVisibleOptions(options: Option[], optionId: string): Option[] {
  const currentIndex = options.findIndex((option) => option.id === optionId);
  const startIndex = clampValue(currentIndex - 1, 0, Math.max(0, options.length - MAX_PILL_COUNT));
  return options.slice(startIndex, startIndex + MAX_PILL_COUNT);
}

export function OptionPills(): ReactElement | null {
  const session = useSession();
  const { isWide, isStacked } = useEditorLayout();
  const canEdit = useCanEdit();
  const options = useDocument(listOptions);
  const optionId = useEditorState((state) => state.optionId);
  // These two panels list the options themselves, and a phone needs the row for the model.
  const hasOptionList = useEditorState((state) => state.panel === 'program' || state.panel === 'options');
  if (isStacked && hasOptionList) return null;

  const visibleOptions = listVisibleOptions(options, optionId);
  const hiddenCount = options.length - visibleOptions.length;
  const isCrowded = !isWide && options.length > 2;
  const openPanel = (): void => session.store.setState({ panel: 'options' });
  const CompareButton = isWide ? Button : IconButton;

  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2.5">
      <RaisedFrame
        role="group"
        aria-label="Options"
        className={clsx('h-touch shrink flex-row rounded-full pl-[3px]', !canEdit && 'pr-[3px]')}
      >
        {visibleOptions.map(({ id, name }) => (
          <PillSegment
            key={id}
            label={isCrowded && id !== optionId ? abbreviateOptionName(name, options) : name}
            accessibilityLabel={name}
            isSelected={id === optionId}
            onPress={id === optionId ? openPanel : () => session.switchOption(id)}
            className="max-w-44 shrink"
          />
        ))}
        {hiddenCount > 0 && (
          <PillSegment
            label={isWide ? `${hiddenCount} more` : '…'}
            accessibilityLabel={`All ${options.length} options`}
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
