import { formatCount } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Panel, PanelSection } from '~/features/editor/panel/Panel';
import { useCanEdit, useEditorState, useSession } from '~/features/editor/session/hooks';
import { useOptionPrograms } from '~/features/program/hooks';
import { CopyToOptionButton } from './CopyToOptionButton';
import { openComparison, submitDuplicateOption } from './option-actions';
import { OptionRow } from './OptionRow';

export function OptionsPanel(): ReactElement {
  const session = useSession();
  const canEdit = useCanEdit();
  const optionPrograms = useOptionPrograms();
  const optionId = useEditorState((state) => state.optionId);
  const selection = useEditorState((state) => state.selection);
  const hasOtherOptions = optionPrograms.length > 1;

  const footer = (
    <View className="flex-row gap-2.5">
      {canEdit && (
        <Button
          label="Duplicate as option"
          icon="plus"
          variant="primary"
          size="compact"
          className="grow"
          onPress={() => submitDuplicateOption(session, optionId)}
        />
      )}
      <Button
        label="Compare"
        icon="compare"
        size="compact"
        className="grow"
        isDisabled={!hasOtherOptions}
        onPress={() => openComparison(session)}
      />
    </View>
  );

  return (
    <Panel
      title="Options"
      subtitle={`${formatCount(optionPrograms.length, 'option')} · gross floor area`}
      icon="layers-triple-outline"
      footer={footer}
    >
      <View className="gap-0.5 py-2 pl-gutter pr-2">
        {optionPrograms.map(({ option, program }) => (
          <OptionRow key={option.id} option={option} area={program.total} />
        ))}
      </View>
      {canEdit && hasOtherOptions && selection.length > 0 && (
        <PanelSection title={`${formatCount(selection.length, 'volume')} selected`}>
          <CopyToOptionButton volumeIds={selection} />
        </PanelSection>
      )}
    </Panel>
  );
}
