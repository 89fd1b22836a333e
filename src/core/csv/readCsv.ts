import Papa from 'papaparse';

import { AppError } from '../errors';
import { unescapeCell } from './cells';

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, counting empty rows. */
  rowNumber: number;
  cells: string[];
  hasBrokenQuotes: boolean;
}

export const CSV_DELIMITERS = [',', ';', '\t', '|'];

export function decodeCsv(bytes: Uint8Array): string {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    // UTF-16 text without accents or a byte order mark is also valid UTF-8.
    if (!text.includes('\0')) return text;
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
  }
  throw new AppError('csvNotUtf8');
}

/** Returns the first `maxRowCount` rows that are not empty, with trimmed cells. */
export function readCsvRows(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.map((cell) => unescapeCell(cell.trim()));
      if (cells.some((cell) => cell !== ''))
        rows.push({ rowNumber, cells, hasBrokenQuotes: errors.length > 0 });
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return rows;
}
