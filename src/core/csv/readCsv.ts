import Papa from 'papaparse';

import { MAX_NAME_LENGTH } from '../../constants/limits';
import { AppError } from '../errors';
import { unescapeCell } from './cells';

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, counting empty rows. */
  rowNumber: number;
  cells: string[];
  hasBrokenQuotes: boolean;
}

export const CSV_DELIMITERS = [',', ';', '\t', '|'];

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new AppError('csvNotUtf8');
  }
}

export function decodeCsv(bytes: Uint8Array): string {
  // UTF-16 text without accents or a byte order mark is also valid UTF-8, but contains NUL.
  if (bytes.includes(0)) throw new AppError('csvNotUtf8');
  return decodeUtf8(bytes);
}

/** Shortens text for display. After an unclosed quote, one cell can hold the rest of the file. */
export function getExcerpt(text: string): string {
  return text.slice(0, MAX_NAME_LENGTH).replace(/\s+/g, ' ');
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
