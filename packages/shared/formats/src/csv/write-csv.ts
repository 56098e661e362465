import Papa from 'papaparse';

export type CsvRow = (string | number | null)[];

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would run as a formula, or convert to a number, date or time. */
const REINTERPRETED_TEXT = /^(?:[=+\-@＝＋－＠\t\r]|\d[\d .,:/%eE+-]*$)/;

/** Numbers stay numbers. Text that matches `REINTERPRETED_TEXT` gets a leading apostrophe, which keeps it text. */
export function writeCsv(rows: readonly CsvRow[]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse([...rows], { escapeFormulae: REINTERPRETED_TEXT })}\r\n`;
}
