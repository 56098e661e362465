import type { Units } from '@basswood/core/records';
import { formatLengthValue, readLength } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ValueField, type ValueFieldProps } from './ValueField';

interface LengthFieldProps extends Omit<
  ValueFieldProps<number>,
  'text' | 'read' | 'suffix' | 'keyboardType'
> {
  /** In metres, as is the value that `onCommit` receives. Null shows an empty field. */
  value: number | null;
  units: Units;
}

export function LengthField({ value, units, ...fieldProps }: LengthFieldProps): ReactElement {
  return (
    <ValueField
      text={value === null ? '' : formatLengthValue(value, units)}
      read={(text) => readLength(text, units)}
      suffix={units === 'm' ? 'm' : undefined}
      // Android's numeric keypad has no foot or inch marks.
      keyboardType={units === 'ft' && Platform.OS === 'android' ? 'default' : undefined}
      {...fieldProps}
    />
  );
}
