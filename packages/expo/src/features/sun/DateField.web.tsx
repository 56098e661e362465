import { useState, type ChangeEvent, type ReactElement } from 'react';
import { MAX_YEAR, MIN_YEAR, type DateFieldProps } from './date-field-props';

export function DateField({ date, onChange }: DateFieldProps): ReactElement {
  // A year that is half typed, such as 0020, is out of range but must stay in the input.
  const [invalidDraft, setInvalidDraft] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setInvalidDraft(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <input
      type="date"
      aria-label="Date"
      required
      min={`${MIN_YEAR}-01-01`}
      max={`${MAX_YEAR}-12-31`}
      value={invalidDraft ?? date}
      onChange={handleChange}
      onBlur={() => setInvalidDraft(null)}
      className="h-touch w-full min-w-0 rounded-field border-2 border-well bg-well px-2.5 font-bold text-body text-ink outline-none hover:border-hairline focus-within:border-ink"
    />
  );
}
