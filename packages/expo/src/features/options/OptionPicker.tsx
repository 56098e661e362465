import { listOptions } from '@basswood/core/records';
import type { ReactElement } from 'react';
import { Icon } from '~/components/Icon';
import { Menu } from '~/components/Menu';
import { RaisedSurface } from '~/components/RaisedSurface';
import { Text } from '~/components/Text';
import { useDocument } from '~/features/editor/session/hooks';

interface OptionPickerProps {
  /** The accessible name. */
  label: string;
  optionId: string;
  onChange(optionId: string): void;
  className?: string;
}

export function OptionPicker({ label, optionId, onChange, className }: OptionPickerProps): ReactElement {
  const options = useDocument(listOptions);
  const currentName = options.find((option) => option.id === optionId)?.name;
  return (
    <Menu
      label={label}
      className={className}
      items={options.map(({ id, name }) => ({
        label: name,
        isSelected: id === optionId,
        onSelect: () => onChange(id),
      }))}
      renderTrigger={(openMenu) => (
        <RaisedSurface
          aria-label={`${label}: ${currentName}`}
          onPress={openMenu}
          contentClassName="h-touch flex-row items-center justify-between gap-1.5 pl-4 pr-2.5"
        >
          <Text weight="heavy" numberOfLines={1} className="shrink">
            {currentName}
          </Text>
          <Icon name="chevron-down" />
        </RaisedSurface>
      )}
    />
  );
}
