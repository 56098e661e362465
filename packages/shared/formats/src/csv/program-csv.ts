import {
  buildProgramTable,
  getProgramType,
  sortVolumesByLevel,
  type AreaBreakdown,
  type AreaSummary,
  type OptionProgram,
} from '@basswood/core/program';
import { getVolumeLabel, type SceneSettings, type Units } from '@basswood/core/records';
import { convertArea, METRES_PER_UNIT } from '@basswood/core/units';
import { writeCsv, type CsvRow } from './write-csv';

type ProgramSettings = Pick<SceneSettings, 'programTypes' | 'units'>;

const UNASSIGNED_LABEL = 'Unassigned';

const BREAKDOWN_COLUMNS: [title: string, field: keyof AreaBreakdown][] = [
  ['Footprint × floors', 'plainArea'],
  ['Sloping sides', 'slopeArea'],
  ['Cuts', 'cutArea'],
  ['Overlap', 'overlapArea'],
  ['Area', 'area'],
];

function roundFigure(value: number): number {
  return Math.round(value * 100) / 100;
}

function listBreakdownTitles(units: Units): string[] {
  return BREAKDOWN_COLUMNS.map(([title]) => `${title} (${units}²)`);
}

function listBreakdownCells(breakdown: AreaBreakdown, units: Units): number[] {
  return BREAKDOWN_COLUMNS.map(([, field]) => roundFigure(convertArea(breakdown[field], units)));
}

function listSummaryCells(summary: AreaSummary, targetArea: number | null, units: Units): CsvRow {
  const targetCells =
    targetArea === null
      ? [null, null]
      : [targetArea, summary.area - targetArea].map((area) => roundFigure(convertArea(area, units)));
  return [summary.floorCount, ...listBreakdownCells(summary, units), ...targetCells];
}

/** One row for each type of each option, then that option's total and its unassigned area. */
export function writeProgramCsv(
  optionPrograms: readonly OptionProgram[],
  { programTypes, units }: ProgramSettings,
): string {
  const header = [
    'Option',
    'Type',
    'Floors',
    ...listBreakdownTitles(units),
    `Target (${units}²)`,
    `Difference (${units}²)`,
  ];
  const rows = optionPrograms.flatMap(({ option, program }) => {
    const table = buildProgramTable(program, programTypes);
    const optionRows = table.rows.map((row) => [
      row.type.name,
      ...listSummaryCells(row, row.type.targetArea, units),
    ]);
    optionRows.push(['Total', ...listSummaryCells(table.total, table.totalTargetArea, units)]);
    if (table.unassigned.volumes.length > 0) {
      optionRows.push([UNASSIGNED_LABEL, ...listSummaryCells(table.unassigned, null, units)]);
    }
    return optionRows.map((row) => [option.name, ...row]);
  });
  return writeCsv([header, ...rows]);
}

/** One row for each floor of each counted volume. */
export function writeFloorScheduleCsv(
  optionPrograms: readonly OptionProgram[],
  { programTypes, units }: ProgramSettings,
): string {
  const header = ['Option', 'Type', 'Volume', 'Floor', `Level (${units})`, ...listBreakdownTitles(units)];
  const rows = optionPrograms.flatMap(({ option, program }) =>
    sortVolumesByLevel([...program.volumes.values()]).flatMap(({ volume, floors }) =>
      floors.map((floor, floorIndex) => [
        option.name,
        volume.programType === null
          ? UNASSIGNED_LABEL
          : getProgramType(programTypes, volume.programType).name,
        getVolumeLabel(volume),
        floorIndex + 1,
        roundFigure(floor.bottom / METRES_PER_UNIT[units]),
        ...listBreakdownCells(floor, units),
      ]),
    ),
  );
  return writeCsv([header, ...rows]);
}
