import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '~/components/Chip';
import { useCanEdit } from '~/features/editor/session/hooks';
import { useProgramTypes } from './hooks';

interface TypeChipsProps {
  selectedKey: string | null;
  /** Receives null when the selected chip is pressed again. */
  onChange(typeKey: string | null): void;
}

export function TypeChips({ selectedKey, onChange }: TypeChipsProps): ReactElement {
  const canEdit = useCanEdit();
  const types = useProgramTypes();
  return (
    <View role="group" aria-label="Program type" className="flex-row flex-wrap gap-1.5">
      {types.map(({ key, name, color }) => (
        <Chip
          key={key}
          label={name}
          swatch={color}
          isSelected={key === selectedKey}
          isDisabled={!canEdit}
          onPress={() => onChange(key === selectedKey ? null : key)}
          className="grow"
        />
      ))}
    </View>
  );
}
