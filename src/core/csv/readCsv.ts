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

/** A list copied from a chat can be wrapped in Markdown fences, whose first line may name a language. */
const CODE_FENCE = /^(?:`{3,}|~{3,})\s*\w*$/;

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

/** False for an empty row, a rule such as `---`, and a code fence. */
function hasContent(cells: string[]): boolean {
  const text = cells.join('');
  return /[\p{L}\p{N}]/u.test(text) && !CODE_FENCE.test(text);
}

/** Papa Parse takes a quote as literal text if a space precedes it. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');
}

/** Returns the first `maxRowCount` rows that have content, with trimmed cells. */
export function readCsvRows(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text.replace(/\r\n?/g, '\n'), delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.map((cell) => unescapeCell(cell.trim()));
      if (hasContent(cells)) rows.push({ rowNumber, cells, hasBrokenQuotes: errors.length > 0 });
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return rows;
}
