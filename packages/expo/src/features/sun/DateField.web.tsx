import { formatDayAndMonth } from '@basswood/core/sun';
import { useState, type ChangeEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { MAX_YEAR, MIN_YEAR, type DateFieldProps } from './date-field-props';

export function DateField({ date, onChange }: DateFieldProps): ReactElement {
  // A year that is half typed, such as 0020, is out of range but must stay in the input.
  const [invalidDraft, setInvalidDraft] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setInvalidDraft(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  function handleBlur(): void {
    setInvalidDraft(null);
    setIsFocused(false);
  }

  return (
    <View>
      <input
        type="date"
        aria-label="Date"
        required
        min={`${MIN_YEAR}-01-01`}
        max={`${MAX_YEAR}-12-31`}
        value={invalidDraft ?? date}
        onChange={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        className="h-touch w-full min-w-0 rounded-field border-2 border-well bg-well px-2.5 font-bold text-body text-ink outline-none focus-within:border-ink hover:border-hairline"
      />
      {/* The browser writes the month as a number, in an order that depends on its locale. */}
      {!isFocused && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute inset-1 flex-row items-center justify-between bg-well pl-2 pr-1.5"
        >
          <Text weight="bold">{`${formatDayAndMonth(date)} ${date.slice(0, 4)}`}</Text>
          <Icon name="calendar-blank-outline" />
        </View>
      )}
    </View>
  );
}
