import { getTypeArea, listProgramTypes } from '@basswood/core/program';
import { convertArea } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { Text } from '~/components/Text';
import { useUnits } from '~/features/editor/session/hooks';
import { useProgramTypes } from '~/features/program/hooks';
import { ComparisonTable, type ComparisonRow } from './ComparisonTable';
import { useComparedOption } from './hooks';

function hasArea({ before, after }: ComparisonRow): boolean {
  return before > 0 || after > 0;
}

export function AreaComparison(): ReactElement {
  const units = useUnits();
  const before = useComparedOption('before').program;
  const after = useComparedOption('after').program;

  function createTypeRow(label: string, typeKey: string | null, swatch?: string): ComparisonRow {
    return {
      label,
      swatch,
      before: convertArea(getTypeArea(before, typeKey), units),
      after: convertArea(getTypeArea(after, typeKey), units),
    };
  }

  const typeRows = listProgramTypes(useProgramTypes(), [before, after])
    .map(({ key, name, color, targetArea }) => ({
      ...createTypeRow(name, key, color),
      target: targetArea === null ? undefined : convertArea(targetArea, units),
    }))
    .filter((row) => hasArea(row) || row.target !== undefined);
  const barScale = typeRows.reduce((max, row) => Math.max(max, row.before, row.after), 0);
  const rows = [
    ...typeRows.map((row) => ({ ...row, barScale })),
    {
      label: 'Total',
      before: convertArea(before.total, units),
      after: convertArea(after.total, units),
      isTotal: true,
    },
    ...[createTypeRow('Unassigned', null)].filter(hasArea),
  ];
  if (!rows.some(hasArea)) {
    return (
      <Text tone="muted" className="py-2">
        Neither option has floor area yet. Boxes, extrusions and slabs count once they have a program type.
      </Text>
    );
  }
  return <ComparisonTable label="Area by type" firstColumnTitle="Type" unit={`${units}²`} rows={rows} />;
}
