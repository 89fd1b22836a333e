import Papa from 'papaparse';

import type { LocalDate } from '../dates';
import type { Formatter } from '../formatter';
import { getDisplayDecimalCount, type Money, toUnits } from '../money';
import { escapeCell } from './cells';

/** A string stays text in a spreadsheet; the other forms become numbers and dates. */
export type CsvCell = string | number | { amount: Money } | { date: LocalDate } | null;

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** Uses the separators of `formatter`'s region: where the decimal mark is a comma, Excel splits at semicolons. */
export function writeCsv(rows: readonly CsvCell[][], { currency, formatNumber }: Formatter): string {
  const hasDecimalComma = formatNumber(0.5, 1).includes(',');

  function formatCell(cell: CsvCell): string {
    if (cell === null) return '';
    if (typeof cell === 'string') return escapeCell(cell);
    if (typeof cell === 'number') return String(cell);
    if ('date' in cell) return cell.date;
    const text = toUnits(cell.amount).toFixed(getDisplayDecimalCount(cell.amount, currency));
    return hasDecimalComma ? text.replace('.', ',') : text;
  }

  const csv = Papa.unparse(
    rows.map((row) => row.map(formatCell)),
    {
      delimiter: hasDecimalComma ? ';' : ',',
      // A reader in another region splits at the other separator, where an unquoted `;=1+1` starts a formula.
      quotes: (value: string) => /[;\t]|,(?!\d+$)/.test(value),
    },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
