import { readTargetArea, updateProgramType } from '@basswood/core/program';
import type { ProgramType } from '@basswood/core/records';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Icon } from '~/components/Icon';
import { Swatch } from '~/components/Swatch';
import { Text } from '~/components/Text';
import { ValueField } from '~/components/ValueField';
import { Panel, PanelSection } from '~/features/editor/panel/Panel';
import { useSession, useUnits } from '~/features/editor/session/hooks';
import { formatAreaCell } from './area-text';
import { useProgramTypes } from './hooks';
import { PressableRow } from './PressableRow';
import { submitProgramTypes } from './program-actions';
import { TypeDialog } from './TypeDialog';

function TargetRow({ type, onEdit }: { type: ProgramType; onEdit(): void }): ReactElement {
  const session = useSession();
  const units = useUnits();
  return (
    <View className="flex-row items-start gap-4">
      <View className="flex-1">
        <PressableRow label={`Edit ${type.name}`} onPress={onEdit}>
          <View className="flex-row items-center gap-2">
            <Swatch color={type.color} />
            <Text weight="bold" numberOfLines={1} className="shrink">
              {type.name}
            </Text>
            <Icon name="pencil-outline" size={16} tone="muted" />
          </View>
        </PressableRow>
      </View>
      <ValueField
        label={`Target for ${type.name}`}
        text={type.targetArea === null ? '' : formatAreaCell(type.targetArea, units, 1).replace(/\.0$/, '')}
        placeholder="No target"
        suffix={`${units}²`}
        read={(text) => readTargetArea(text, units)}
        onCommit={(targetArea) =>
          submitProgramTypes(
            session,
            updateProgramType(session.getDocument().scene.programTypes, type.key, { targetArea }),
          )
        }
        className="w-32"
      />
    </View>
  );
}

export function TypesPanel({ onDone }: { onDone(): void }): ReactElement {
  const types = useProgramTypes();
  const [dialog, setDialog] = useState<{ type: ProgramType | null } | null>(null);
  return (
    <Panel
      title="Types and targets"
      subtitle="Shared by every option"
      icon="bullseye-arrow"
      action={<Button label="Done" variant="link" onPress={onDone} />}
    >
      <PanelSection>
        <View className="gap-1.5">
          {types.map((type) => (
            <TargetRow key={type.key} type={type} onEdit={() => setDialog({ type })} />
          ))}
        </View>
        <Button label="Add a type" icon="plus" onPress={() => setDialog({ type: null })} />
      </PanelSection>
      {dialog && <TypeDialog type={dialog.type} onClose={() => setDialog(null)} />}
    </Panel>
  );
}
