import type { ReportCell } from '@arzi/domain';
import { stringify } from 'csv-stringify/sync';

// A custom record delimiter would otherwise leave a lone \n or \r unquoted.
const CSV_OPTIONS = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
} as const;

/** The start of a file. Excel reads UTF-8 only after a byte-order mark. */
export function formatCsvFile(rows: ReportCell[][]): string {
  return stringify(rows, { ...CSV_OPTIONS, bom: true });
}

export function formatCsvRow(cells: ReportCell[]): string {
  return stringify([cells], CSV_OPTIONS);
}
