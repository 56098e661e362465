export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;

export interface DateFieldProps {
  /** As `2027-03-20`. */
  date: string;
  onChange(date: string): void;
}
