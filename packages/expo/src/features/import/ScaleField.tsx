import type { Reference, Result } from '@basswood/core/records';
import { readNumber } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { LengthField } from '~/components/LengthField';
import { ValueField } from '~/components/ValueField';
import { useUnits } from '~/features/editor/session/hooks';
import { FieldRow } from '~/features/inspector/FieldRow';

interface ScaleFieldProps {
  reference: Reference;
  isDisabled: boolean;
  onCommit(scale: number): Result | void;
}

/** Edits `Reference.scale`: an image's width, or the metres in one unit of a model's file. */
export function ScaleField({ reference: { type, scale }, ...fieldProps }: ScaleFieldProps): ReactElement {
  const units = useUnits();
  return type === 'image' ? (
    <FieldRow label="Width">
      <LengthField label="Width" value={scale} units={units} className="w-1/2" {...fieldProps} />
    </FieldRow>
  ) : (
    <FieldRow label="Scale">
      <ValueField
        label="Scale"
        prefix="1 unit ="
        suffix="m"
        text={String(Number(scale.toPrecision(6)))}
        read={readNumber}
        className="w-1/2"
        {...fieldProps}
      />
    </FieldRow>
  );
}
