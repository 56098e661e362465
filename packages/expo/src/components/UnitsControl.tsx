import type { Units } from '@basswood/core/records';
import type { ReactElement } from 'react';
import { SegmentedControl } from './SegmentedControl';

const UNITS_OPTIONS = [
  { value: 'm', label: 'Metres' },
  { value: 'ft', label: 'Feet' },
] as const;

export function UnitsControl(props: { value: Units; onChange: (units: Units) => void }): ReactElement {
  return <SegmentedControl label="Units" options={UNITS_OPTIONS} {...props} />;
}
