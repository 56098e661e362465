import type { AreaSummary, AuditScope, ProgramTable } from '@basswood/core/program';
import type { Units } from '@basswood/core/records';
import { convertArea, formatArea, formatCount, formatNumber } from '@basswood/core/units';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/Text';
import { useUnits } from '~/features/editor/session/hooks';
import { formatAreaCell, formatAreaDifferenceCell } from './area-text';
import { TargetBar } from './AreaBars';
import { PressableRow } from './PressableRow';

const CELL_CLASSES = 'min-w-16 pl-1 text-right';

/** A longer figure needs smaller type to fit its column. */
const MAX_BODY_SIZE_FIGURE = 99_999;

interface Cell {
  title: 'Target' | 'Difference' | 'Share';
  text: string | null;
}

function listTargetCells(area: number, targetArea: number | null, units: Units): Cell[] {
  return [
    { title: 'Target', text: targetArea === null ? null : formatAreaCell(targetArea, units) },
    {
      title: 'Difference',
      text: targetArea === null ? null : formatAreaDifferenceCell(area - targetArea, units),
    },
  ];
}

interface TypeRowProps {
  name: string;
  summary: AreaSummary;
  /** The cells after the area. */
  cells: Cell[];
  isTotal?: boolean;
  figureVariant: 'body' | 'label';
  onPress(): void;
  /** Fills the second line, before the floor count. */
  children?: ReactNode;
}

function TypeRow({
  name,
  summary,
  cells,
  isTotal = false,
  figureVariant,
  onPress,
  children,
}: TypeRowProps): ReactElement {
  const units = useUnits();
  const floorsText = formatCount(summary.floorCount, 'floor');
  const cellLabels = cells.flatMap(({ title, text }) =>
    text === null ? [] : `${title.toLowerCase()} ${text}`,
  );
  const weight = isTotal ? 'heavy' : 'regular';
  return (
    <View className={clsx('border-t', isTotal ? 'border-ink' : 'border-hairline')}>
      <PressableRow
        label={[name, formatArea(summary.area, units), floorsText, ...cellLabels].join(', ')}
        onPress={onPress}
      >
        <View className="flex-row items-baseline">
          <Text weight={weight} numberOfLines={1} className="flex-1">
            {name}
          </Text>
          <Text variant={figureVariant} weight="heavy" className={CELL_CLASSES}>
            {formatAreaCell(summary.area, units)}
          </Text>
          {cells.map(({ title, text }) => (
            <Text
              key={title}
              variant={figureVariant}
              weight={weight}
              tone={isTotal || title === 'Difference' ? 'ink' : 'muted'}
              className={CELL_CLASSES}
            >
              {text}
            </Text>
          ))}
        </View>
        <View className="flex-row items-center">
          <View className="flex-1">{children}</View>
          <Text variant="caption" className={CELL_CLASSES}>
            {floorsText}
          </Text>
        </View>
      </PressableRow>
    </View>
  );
}

function TableHeader({ titles }: { titles: string[] }): ReactElement {
  return (
    <View aria-hidden className="flex-row pb-1.5">
      <Text variant="caption" weight="bold" className="flex-1">
        Type
      </Text>
      {titles.map((title) => (
        <View key={title} className="min-w-16 flex-row items-center justify-end gap-1">
          {title === 'Target' && <View className="h-3 w-0.5 bg-ink" />}
          <Text variant="caption" weight="bold">
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TypeTableProps {
  table: ProgramTable;
  onSelect(scope: AuditScope): void;
}

/** One option's area by type: against the targets when there are any, and otherwise as shares of the total. */
export function TypeTable({
  table: { rows, total, totalTargetArea, unassigned },
  onSelect,
}: TypeTableProps): ReactElement {
  const units = useUnits();
  const hasTargets = rows.some(({ type }) => type.targetArea !== null);
  const largestFigure = convertArea(Math.max(total.area, totalTargetArea ?? 0), units);
  const figureVariant = largestFigure > MAX_BODY_SIZE_FIGURE ? 'label' : 'body';
  const maxArea = rows.reduce((max, row) => Math.max(max, row.area, row.type.targetArea ?? 0), 0);

  function listCells(area: number, targetArea: number | null): Cell[] {
    if (hasTargets) return listTargetCells(area, targetArea, units);
    return [{ title: 'Share', text: total.area > 0 ? `${formatNumber((100 * area) / total.area)}%` : null }];
  }

  const totalCells = listCells(total.area, totalTargetArea);
  return (
    <View>
      <TableHeader titles={['Area', ...totalCells.map((cell) => cell.title)]} />
      {rows.map(({ type, ...summary }) => (
        <TypeRow
          key={type.key}
          name={type.name}
          figureVariant={figureVariant}
          summary={summary}
          cells={listCells(summary.area, type.targetArea)}
          onPress={() => onSelect({ typeKey: type.key })}
        >
          <TargetBar area={summary.area} targetArea={type.targetArea} maxArea={maxArea} color={type.color} />
        </TypeRow>
      ))}
      <TypeRow
        name="Total"
        figureVariant={figureVariant}
        summary={total}
        cells={totalCells}
        isTotal
        onPress={() => onSelect('total')}
      />
      {unassigned.volumes.length > 0 && (
        <TypeRow
          name="Unassigned"
          figureVariant={figureVariant}
          summary={unassigned}
          cells={totalCells.map(({ title }) => ({ title, text: null }))}
          onPress={() => onSelect({ typeKey: null })}
        >
          <Text variant="caption">Not in the total</Text>
        </TypeRow>
      )}
    </View>
  );
}
